import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { bindField } from '../../../components/form/bindField';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { type EmployerPolicy, POLICY_SWITCHES } from '../../../domain/calendar/employerPolicy';
import { trackContractChange } from '../../../domain/leave/leaveTracking';
import { LIMITS } from '../../../domain/limits';
import { allowBlank, createNumberSchema } from '../../../i18n/fieldSchemas';
import { employerPolicySchema } from '../../../store/schemas/profileSchemas';
import { PolicySwitch } from '../components/PolicySwitch';
import type { Editor } from './editor';

type EmployerValues = Omit<EmployerPolicy, 'contractualLeaveDays'> & {
  contractualLeaveDays: string;
};

const CONTRACTUAL_DAYS_RANGE = {
  minimum: 1,
  maximum: LIMITS.contractualLeaveDays,
  isInteger: true,
};

function EmployerFields() {
  const { t } = useLocalizer();
  const contractualDays = useController<EmployerValues, 'contractualLeaveDays'>({
    name: 'contractualLeaveDays',
  });
  return (
    <>
      <Text color="muted" className="px-1">
        {t('settings.employer.intro')}
      </Text>
      <RowGroup>
        {POLICY_SWITCHES.map((name) => (
          <PolicySwitch key={name} name={name} />
        ))}
      </RowGroup>
      <Card>
        <TextField
          {...bindField(contractualDays)}
          label={t('settings.employer.contractualDays')}
          hint={t('settings.employer.contractualHint')}
          suffix={t('settings.employer.dayUnit')}
          inputMode="numeric"
          isOptional
        />
      </Card>
      <Footnote>{t('settings.employer.note')}</Footnote>
    </>
  );
}

export const employerEditor: Editor<EmployerValues, EmployerPolicy> = {
  Fields: EmployerFields,
  validationMode: 'onSubmit',
  getValues: ({ userData: { employerPolicy } }) => ({
    ...employerPolicy,
    contractualLeaveDays: String(employerPolicy.contractualLeaveDays ?? ''),
  }),
  createSchema: ({ localizer }) =>
    employerPolicySchema.extend({
      contractualLeaveDays: allowBlank(createNumberSchema(localizer, CONTRACTUAL_DAYS_RANGE)),
    }),
  applyValues: (employerPolicy, { userData, today }) => ({
    employerPolicy,
    leaveTracking: trackContractChange(userData, employerPolicy.contractualLeaveDays, today),
  }),
};
