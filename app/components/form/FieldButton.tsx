import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FieldButtonProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  icon: IconName;
  onPress(): void;
}

export const FIELD_CONTENT_CLASSES = 'min-h-12 flex-1 flex-row items-center gap-2 px-3.5 py-2';

export function FieldValue({
  text,
  isPlaceholder,
  icon,
}: Omit<FieldButtonProps, 'label' | 'onPress'>) {
  return (
    <>
      <Text
        variant="heading"
        weight="medium"
        color={isPlaceholder ? 'muted' : 'foreground'}
        className="flex-1"
      >
        {text}
      </Text>
      <Icon name={icon} size={18} color="muted" />
    </>
  );
}

/** The inside of a field that opens a picker. */
export function FieldButton({ label, onPress, ...valueProps }: FieldButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${valueProps.text}`}
      onPress={onPress}
      className={FIELD_CONTENT_CLASSES}
    >
      <FieldValue {...valueProps} />
    </Touchable>
  );
}
