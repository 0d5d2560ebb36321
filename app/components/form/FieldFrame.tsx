import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useLocalizer } from '../../context/LocalizerContext';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown under the field unless there is an `error`. */
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }) {
  return (
    <View role="alert" aria-live="polite" accessible className="flex-row gap-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="footnote" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-border';
}

/** The label, box and message of a form field. Fields stand on a card. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  isFocused = false,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean }>) {
  const { t } = useLocalizer();
  return (
    <View className="gap-1.5">
      <Text variant="footnote" weight="medium" color="muted">
        {isOptional ? `${label} (${t('common.optional')})` : label}
      </Text>
      <View
        className={`min-h-12 flex-row items-center rounded-xl border bg-background ${getBorderClass(error !== undefined, isFocused)}`}
      >
        {children}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
