import { View } from 'react-native';
import { DropdownPill } from '../../../components/DropdownPill';
import { PillTabs } from '../../../components/PillTabs';
import { TabHeader } from '../../../components/ScreenHeader';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import type { OptimizerSettings } from '../../../domain/optimizer/optimizerSettings';
import { listPlanningYears } from '../../../domain/optimizer/planningYears';
import { useWidthClass } from '../../../hooks/useWidthClass';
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
  const widthClass = useWidthClass();
  const years = listPlanningYears(useToday());
  const isMinimal = widthClass === 'minimal';
  const optionsButton = (
    <OptionsButton
      showsSchoolBreaks={view === 'ranking'}
      settings={settings}
      updateSettings={updateSettings}
    />
  );
  return (
    <>
      <TabHeader
        title={t(widthClass === 'regular' ? 'optimizer.title' : 'common.tabs.optimizer')}
        actions={
          <>
            <DropdownPill
              label={t('optimizer.year')}
              options={years.map((value) => ({ value, label: String(value) }))}
              value={year}
              onChange={(selectedYear) => updateSettings({ year: selectedYear })}
            />
            {!isMinimal && optionsButton}
          </>
        }
      />
      <View className="flex-row items-center gap-2 px-4 pb-2.5 pt-0.5">
        <View className="flex-1">
          <PillTabs
            label={t('optimizer.views.label')}
            options={VIEWS.map(({ value, ...icons }) => ({
              value,
              label: t(`optimizer.views.${value}`),
              ...(!isMinimal && icons),
            }))}
            value={view}
            onChange={onViewChange}
          />
        </View>
        {isMinimal && optionsButton}
      </View>
    </>
  );
}
