import { FONT_FAMILIES, PALETTES } from '../../app/context/themeTokens';
import type { DatePickerProps } from '../../app/services/datePicker/DatePickerProps';
import { isIsoDate } from '../../app/utils/isoDate';

export function BrowserDatePicker({
  value,
  accessibilityLabel,
  colorScheme,
  onChange,
}: DatePickerProps) {
  const colors = PALETTES[colorScheme];
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({ target }) => isIsoDate(target.value) && onChange(target.value)}
      style={{
        width: '100%',
        boxSizing: 'border-box',
        padding: 14,
        border: `1px solid ${colors.border}`,
        borderRadius: 12,
        background: colors.background,
        color: colors.foreground,
        colorScheme,
        font: `17px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}
