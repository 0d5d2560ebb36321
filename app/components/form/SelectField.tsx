import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../context/LocalizerContext';
import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILIES } from '../../context/themeTokens';
import { Button } from '../Button';
import type { SelectionProps } from '../option';
import { Sheet } from '../Sheet';
import { FIELD_CONTENT_CLASSES, FieldButton, FieldValue } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** TalkBack skips a view whose opacity is exactly 0. */
const OVERLAY_STYLE = [StyleSheet.absoluteFill, { opacity: 0.01 }];

/**
 * The platform's picker. On iOS that is a wheel, shown in a sheet. Elsewhere it opens its own list,
 * so it lies invisibly over the field.
 */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  isOptional,
  hint,
  error,
}: SelectionProps<Value> & FieldProps) {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const text = options.find((option) => option.value === value)?.label ?? '';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      // The index, unlike the reported value, keeps its type on every platform.
      onValueChange={(_value, index) => options[index] && onChange(options[index].value)}
      style={isWheel ? undefined : OVERLAY_STYLE}
      itemStyle={{ color: colors.foreground, fontFamily: FONT_FAMILIES.medium }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error} isFocused={isOpen}>
      {isWheel ? (
        <>
          <FieldButton
            label={label}
            text={text}
            icon="chevron-down"
            onPress={() => setIsOpen(true)}
          />
          <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
            {picker}
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          </Sheet>
        </>
      ) : (
        <>
          <View aria-hidden className={FIELD_CONTENT_CLASSES}>
            <FieldValue text={text} icon="chevron-down" />
          </View>
          {picker}
        </>
      )}
    </FieldFrame>
  );
}
