import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'multiline'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
>;

export interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  prefix?: string;
  suffix?: string;
  /** `large` is for the main input of a calculator. */
  size?: 'regular' | 'large';
  /** Lets a form focus its first invalid field. */
  inputRef?: Ref<TextInput>;
}

/** The frame's border shows the focus. */
const INPUT_STYLE: TextStyle = { outlineWidth: 0, outlineStyle: 'solid' };

// A line height would push the text of an iOS input off centre, so these set the font size only.
const SIZE_CLASSES = { regular: 'text-[17px] font-medium', large: 'text-[24px] font-bold' };

export function TextField({
  label,
  isOptional,
  hint,
  error,
  onChange,
  onBlur,
  prefix,
  suffix,
  size = 'regular',
  inputRef,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      {prefix !== undefined && (
        <Text
          aria-hidden
          variant={size === 'large' ? 'figure' : 'heading'}
          color="muted"
          className="pl-3.5"
        >
          {prefix}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        className={`min-w-0 flex-1 py-3 pr-3.5 text-foreground ${SIZE_CLASSES[size]} ${prefix === undefined ? 'pl-3.5' : 'pl-1'} ${inputProps.multiline ? 'min-h-20' : ''}`}
        style={INPUT_STYLE}
        {...inputProps}
      />
      {suffix !== undefined && (
        <Text color="muted" className="pr-3.5">
          {suffix}
        </Text>
      )}
    </FieldFrame>
  );
}
