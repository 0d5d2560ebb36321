import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { fromLocalDate, toLocalNoon } from '../../utils/isoDate';
import type { DatePickerProps } from './DatePickerProps';

/** The picker numbers weekdays from Sunday = 0. */
const MONDAY = 1;

function getSharedProps({ value, onChange }: DatePickerProps) {
  return {
    mode: 'date',
    value: toLocalNoon(value),
    onValueChange: (_event: unknown, date: Date) => onChange(fromLocalDate(date)),
  } as const;
}

/** Opens the dialog once. The library's component would reopen it, and reset its date, on every render. */
function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedProps(props),
      firstDayOfWeek: MONDAY,
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getSharedProps(props)}
      display="inline"
      accessibilityLabel={props.accessibilityLabel}
      locale={props.language === 'tr' ? 'tr-TR' : 'en-GB'}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
