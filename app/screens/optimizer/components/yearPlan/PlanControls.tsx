import { Card } from '../../../../components/Card';
import { ChipGroup } from '../../../../components/ChipGroup';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useLocalizer } from '../../../../context/LocalizerContext';
import {
  type OptimizerSettings,
  PLAN_STRATEGIES,
} from '../../../../domain/optimizer/optimizerSettings';
import type { UpdateSettings } from '../../hooks/useOptimizerSettings';

interface PlanControlsProps {
  settings: OptimizerSettings;
  updateSettings: UpdateSettings;
}

export function PlanControls({ settings, updateSettings }: PlanControlsProps) {
  const { t } = useLocalizer();
  return (
    <>
      <ChipGroup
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
          subtitle={t('yearPlan.tenDayLeaveHint')}
          value={settings.requiresTenDayLeave}
          onChange={(requiresTenDayLeave) => updateSettings({ requiresTenDayLeave })}
        />
      </Card>
    </>
  );
}
