import { ActivityIndicator } from 'react-native';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { useTheme } from '../../../context/ThemeContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';

/** A row that shows a spinner while the promise of `onPress` is pending. */
export function ActionRow({ onPress, ...props }: ListRowProps & { onPress(): Promise<unknown> }) {
  const { colors } = useTheme();
  const [runAction, isPending] = useExclusiveAction(onPress);
  return (
    <ListRow
      {...props}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
      onPress={runAction}
    />
  );
}
