import { View } from 'react-native';
import { useLocalizer } from '../context/LocalizerContext';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The caller closes the sheet. */
  onConfirm(): unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useLocalizer();
  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{message}</Text>
      {children}
      <View className="gap-1 pt-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="plain"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
