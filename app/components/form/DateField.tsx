import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../context/TodayContext';
import type { IsoDate } from '../../utils/isoDate';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange(date: IsoDate): unknown;
  /** Adds a button that empties the field. */
  onClear?(): unknown;
  /** Where the picker opens while `value` is `null`. Defaults to today. */
  initialDate?: IsoDate;
}

export function DateField({
  value,
  onChange,
  onClear,
  initialDate,
  label,
  isOptional,
  hint,
  error,
}: DateFieldProps) {
  const { t, formatDate, language } = useLocalizer();
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(today);

  function openPicker() {
    Keyboard.dismiss();
    setDraftDate(value ?? initialDate ?? today);
    setIsOpen(true);
  }

  function confirmDate(date: IsoDate) {
    setIsOpen(false);
    onChange(date);
  }

  const closePicker = () => setIsOpen(false);
  const pickerProps = {
    value: draftDate,
    accessibilityLabel: label,
    language,
    colorScheme,
    accentColor: colors.primary,
    onDismiss: closePicker,
  };

  return (
    <View>
      <FieldFrame
        label={label}
        isOptional={isOptional}
        hint={hint}
        error={error}
        isFocused={isOpen}
      >
        <FieldButton
          label={label}
          text={value === null ? t('common.selectDate') : formatDate(value)}
          isPlaceholder={value === null}
          icon="calendar-outline"
          onPress={openPicker}
        />
        {onClear && value !== null && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </FieldFrame>
      {Platform.OS === 'android' ? (
        isOpen && <DatePicker {...pickerProps} onChange={confirmDate} />
      ) : (
        <Sheet isOpen={isOpen} title={label} onClose={closePicker}>
          <View className="items-center">
            <DatePicker {...pickerProps} onChange={setDraftDate} />
          </View>
          <Button label={t('common.done')} onPress={() => confirmDate(draftDate)} />
        </Sheet>
      )}
    </View>
  );
}
