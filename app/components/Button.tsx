import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-brand', color: 'on-brand' },
  secondary: { backgroundClass: 'bg-blue-tint', color: 'blue-strong' },
  success: { backgroundClass: 'bg-green-tint', color: 'green-strong' },
  destructive: { backgroundClass: 'bg-destructive', color: 'on-brand' },
  plain: { backgroundClass: '', color: 'primary' },
  plainDestructive: { backgroundClass: '', color: 'danger' },
  onBrand: { backgroundClass: 'bg-on-brand-shade', color: 'on-brand' },
} as const;

export interface ButtonProps {
  label: string;
  /** The button shows a spinner while a returned promise is pending. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const [handlePress, isPending] = useExclusiveAction(onPress);
  const isBusy = isLoading || isPending;
  const { backgroundClass, color } = VARIANTS[variant];
  const sizeClasses =
    size === 'large' ? 'min-h-[52px] rounded-2xl px-5' : 'min-h-11 rounded-xl px-3';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isLoading}
      hasHaptic
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 py-2 ${sizeClasses} ${backgroundClass} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={size === 'large' ? 20 : 18} />}
      <Text
        variant={size === 'large' ? 'heading' : 'body'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
