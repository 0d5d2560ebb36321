import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../../../components/Text';
import { toPoints } from './storyLayout';

interface StoryTextProps extends TextProps {
  /** The font size in grid units. */
  size: number;
  leading?: number;
}

/** Ignores the system's font scale. */
export function StoryText({ size, leading = 1.3, style, ...props }: StoryTextProps) {
  return (
    <Text
      color="on-brand"
      allowFontScaling={false}
      numberOfLines={1}
      style={StyleSheet.flatten([
        { fontSize: toPoints(size), lineHeight: toPoints(size * leading) },
        style,
      ])}
      {...props}
    />
  );
}
