import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { POLICY_SWITCHES } from '../../../domain/calendar/employerPolicy';

type PolicySwitchName = (typeof POLICY_SWITCHES)[number];

/** One employer rule with its example, bound to the enclosing form's field `name`. */
export function PolicySwitch({ name }: { name: PolicySwitchName }) {
  const { t } = useLocalizer();
  const { field } = useController<Record<PolicySwitchName, boolean>>({ name });
  return (
    <SwitchRow
      title={t(`settings.employer.${name}.title`)}
      subtitle={t(`settings.employer.${name}.example`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
