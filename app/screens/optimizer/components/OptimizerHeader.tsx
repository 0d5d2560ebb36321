import { View } from 'react-native';
import { DropdownPill } from '../../../components/DropdownPill';
import { PillTabs } from '../../../components/PillTabs';
import { TabHeader } from '../../../components/ScreenHeader';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import type { OptimizerSettings } from '../../../domain/optimizer/optimizerSettings';
import { listPlanningYears } from '../../../domain/optimizer/planningYears';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import type { UpdateSettings } from '../hooks/useOptimizerSettings';
import { OptionsButton } from './OptionsButton';

const VIEWS = [
  { value: 'ranking', icon: 'podium-outline', selectedIcon: 'podium' },
  { value: 'yearPlan', icon: 'calendar-outline', selectedIcon: 'calendar' },
] as const;

export type OptimizerView = (typeof VIEWS)[number]['value'];

interface OptimizerHeaderProps {
  year: number;
  view: OptimizerView;
  settings: OptimizerSettings;
  updateSettings: UpdateSettings;
  onViewChange(view: OptimizerView): void;
}

export function OptimizerHeader({
  year,
  view,
  settings,
  updateSettings,
  onViewChange,
}: OptimizerHeaderProps) {
  const { t } = useLocalizer();
  const isNarrow = useIsNarrowScreen();
  const years = listPlanningYears(useToday());
  return (
    <>
      <TabHeader
        title={t(isNarrow ? 'common.tabs.optimizer' : 'optimizer.title')}
        actions={
          <>
            <DropdownPill
              label={t('optimizer.year')}
              options={years.map((value) => ({ value, label: String(value) }))}
              value={year}
              onChange={(selectedYear) => updateSettings({ year: selectedYear })}
            />
            <OptionsButton
              showsSchoolBreaks={view === 'ranking'}
              settings={settings}
              updateSettings={updateSettings}
            />
          </>
        }
      />
      <View className="px-4 pb-2.5 pt-0.5">
        <PillTabs
          label={t('optimizer.views.label')}
          options={VIEWS.map((option) => ({
            ...option,
            label: t(`optimizer.views.${option.value}`),
          }))}
          value={view}
          onChange={onViewChange}
        />
      </View>
    </>
  );
}
