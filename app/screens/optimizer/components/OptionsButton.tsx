import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DividedList } from '../../../components/DividedList';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { MarkedList } from '../../../domain/calendar/markedDates';
import type { OptimizerSettings } from '../../../domain/optimizer/optimizerSettings';
import { MARKED_LIST_STYLES } from '../../settings/markedListStyles';
import type { UpdateSettings } from '../hooks/useOptimizerSettings';

const MARKED_LISTS: readonly MarkedList[] = ['companyDaysOff', 'blockedDates'];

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

  function openMarkedDates(list: MarkedList) {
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
            accent="violet"
            title={t('settings.employer.title')}
            subtitle={t('optimizer.options.employerHint')}
            onPress={openEmployerSettings}
          />
          {MARKED_LISTS.map((list) => (
            <ListRow
              key={list}
              {...MARKED_LIST_STYLES[list]}
              title={t(`settings.markedDates.${list}.title`)}
              subtitle={t(`optimizer.options.${list}Hint`)}
              onPress={() => openMarkedDates(list)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
