import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { AmountField } from '../../../components/form/AmountField';
import { DateField } from '../../../components/form/DateField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { TERMINATION_REASONS } from '../../../domain/payroll/terminationPay';
import type { TerminationForm } from './useTerminationForm';

export function TerminationFields({ form }: { form: TerminationForm }) {
  const { t } = useLocalizer();
  const { selection, updateSelection } = form;
  return (
    <Card className="gap-3">
      <AmountField {...form.grossProps} label={t('calculators.severance.gross')} />
      <AmountField
        {...form.benefitsProps}
        label={t('calculators.severance.benefits')}
        hint={t('calculators.severance.benefitsHint')}
        isOptional
      />
      <DateField
        label={t('calculators.severance.hireDate')}
        value={selection.hireDate}
        onChange={(hireDate) => updateSelection({ hireDate })}
      />
      <DateField
        label={t('calculators.severance.terminationDate')}
        value={selection.terminationDate}
        error={form.dateError}
        onChange={(terminationDate) => updateSelection({ terminationDate })}
      />
      <SelectField
        label={t('calculators.severance.reason')}
        hint={t(`calculators.severance.reasonHints.${selection.reason}`)}
        options={TERMINATION_REASONS.map((value) => ({
          value,
          label: t(`calculators.severance.reasons.${value}`),
        }))}
        value={selection.reason}
        onChange={(reason) => updateSelection({ reason })}
      />
      {selection.reason === 'dismissal' && (
        <View className="-my-2">
          <SwitchRow
            title={t('calculators.severance.noticeGiven')}
            subtitle={t('calculators.severance.noticeGivenHint')}
            value={selection.isNoticeGiven}
            onChange={(isNoticeGiven) => updateSelection({ isNoticeGiven })}
          />
        </View>
      )}
      <TextField
        {...form.leaveDaysProps}
        label={t('calculators.severance.leaveDays')}

        inputMode="decimal"
        isOptional
      />
    </Card>
  );
}
