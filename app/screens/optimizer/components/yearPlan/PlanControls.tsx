import { Card } from '../../../../components/Card';
import { ChipGroup } from '../../../../components/ChipGroup';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useLocalizer } from '../../../../context/LocalizerContext';
import {
  type OptimizerSettings,
  PLAN_STRATEGIES,
} from '../../../../domain/optimizer/optimizerSettings';
import { useWidthClass } from '../../../../hooks/useWidthClass';
import type { UpdateSettings } from '../../hooks/useOptimizerSettings';
import { useTenDayLeave } from '../../hooks/useTenDayLeave';

interface PlanControlsProps {
  year: number;
  settings: OptimizerSettings;
  updateSettings: UpdateSettings;
}

export function PlanControls({ year, settings, updateSettings }: PlanControlsProps) {
  const { t, formatDateRange } = useLocalizer();
  const widthClass = useWidthClass();
  const tenDayLeave = useTenDayLeave(year);
  const tenDayHint = tenDayLeave
    ? t('yearPlan.tenDayLeaveBooked', {
        dates: formatDateRange(tenDayLeave, { currentYear: year }),
      })
    : t('yearPlan.tenDayLeaveHint');
  return (
    <>
      <ChipGroup
        layout={widthClass === 'regular' ? 'scroll' : 'wrap'}
        label={t('yearPlan.strategy')}
        options={PLAN_STRATEGIES.map((value) => ({
          value,
          label: t(`yearPlan.strategies.${value}`),
        }))}
        value={settings.strategy}
        onChange={(strategy) => updateSettings({ strategy })}
      />
      <Card padding="none" className="px-4">
        <SwitchRow
          title={t('yearPlan.tenDayLeave')}
          subtitle={tenDayHint}
          value={settings.requiresTenDayLeave}
          onChange={(requiresTenDayLeave) => updateSettings({ requiresTenDayLeave })}
        />
      </Card>
    </>
  );
}
