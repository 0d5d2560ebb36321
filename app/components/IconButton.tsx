import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  neutral: { backgroundClass: 'bg-gray-tint', color: 'foreground' },
  primary: { backgroundClass: 'bg-brand', color: 'on-brand' },
  tinted: { backgroundClass: 'bg-blue-tint', color: 'primary' },
  onBrand: { backgroundClass: 'bg-on-brand-shade', color: 'on-brand' },
  plain: { backgroundClass: '', color: 'muted' },
} as const;

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'onPressOut'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'neutral',
  isDisabled = false,
  ...pressProps
}: IconButtonProps) {
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${backgroundClass} ${isDisabled ? 'opacity-40' : ''}`}
      {...pressProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
