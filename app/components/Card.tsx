import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from '../context/themeTokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** `rows` leaves the vertical padding to the rows inside. */
  padding?: keyof typeof PADDING_CLASSES;
  className?: string;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?(): unknown;
  accessibilityLabel?: string;
}

const PADDING_CLASSES = { regular: 'p-4', compact: 'p-3', rows: 'px-4 py-1', none: '' };

export function Card({
  title,
  padding = 'regular',
  className = '',
  onPress,
  accessibilityLabel,
  children,
}: CardProps) {
  const props = {
    className: `rounded-2xl bg-surface ${PADDING_CLASSES[padding]} ${className}`,
    style: CARD_SHADOW,
    children: (
      <>
        {title !== undefined && (
          <Text role="heading" variant="heading">
            {title}
          </Text>
        )}
        {children}
      </>
    ),
  };
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} {...props} />
  ) : (
    <View {...props} />
  );
}
