import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DividedList } from '../../../components/DividedList';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { OptimizerSettings } from '../../../domain/optimizer/optimizerSettings';
import type { UpdateSettings } from '../hooks/useOptimizerSettings';

const DATE_LISTS = [
  { list: 'companyDaysOff', icon: 'business-outline', accent: 'green' },
  { list: 'blockedDates', icon: 'ban-outline', accent: 'red' },
] as const;

interface OptionsButtonProps {
  settings: OptimizerSettings;
  updateSettings: UpdateSettings;
  /** The preference orders the ranked list and has no effect on the year plan. */
  showsSchoolBreaks: boolean;
}

/** The header button and the sheet of options that it opens. */
export function OptionsButton({ settings, updateSettings, showsSchoolBreaks }: OptionsButtonProps) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('optimizer.options.title');

  function openEmployerSettings() {
    setIsOpen(false);
    navigation.navigate('EmployerSettings');
  }

  function openMarkedDates(list: (typeof DATE_LISTS)[number]['list']) {
    setIsOpen(false);
    navigation.navigate('MarkedDates', { list });
  }

  return (
    <>
      <IconButton icon="options-outline" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <DividedList>
          <SwitchRow
            icon="contrast-outline"
            accent="amber"
            title={t('optimizer.options.bridgesEves')}
            subtitle={t('optimizer.options.bridgesEvesHint')}
            value={settings.bridgesEves}
            onChange={(bridgesEves) => updateSettings({ bridgesEves })}
          />
          {showsSchoolBreaks && (
            <SwitchRow
              icon="school-outline"
              accent="violet"
              title={t('optimizer.options.schoolBreaks')}
              subtitle={t('optimizer.options.schoolBreaksHint')}
              value={settings.prefersSchoolBreaks}
              onChange={(prefersSchoolBreaks) => updateSettings({ prefersSchoolBreaks })}
            />
          )}
          <ListRow
            icon="briefcase-outline"
            title={t('optimizer.options.employer')}
            subtitle={t('optimizer.options.employerHint')}
            onPress={openEmployerSettings}
          />
          {DATE_LISTS.map(({ list, icon, accent }) => (
            <ListRow
              key={list}
              icon={icon}
              accent={accent}
              title={t(`optimizer.options.${list}`)}
              subtitle={t(`optimizer.options.${list}Hint`)}
              onPress={() => openMarkedDates(list)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
