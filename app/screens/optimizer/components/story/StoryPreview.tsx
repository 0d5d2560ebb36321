import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { STORY_GRID, toPoints } from './storyLayout';

/** The header, the footer and the footnote, in points. */
const SURROUNDING_HEIGHT = 206;
const HORIZONTAL_PADDING = 32;

/** Scales a `StoryCanvas` to fit the screen. The transform is on a parent, so a capture omits it. */
export function StoryPreview({ label, children }: PropsWithChildren<{ label: string }>) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = toPoints(STORY_GRID.width);
  const height = toPoints(STORY_GRID.height);
  const scale = Math.min(
    (window.width - HORIZONTAL_PADDING) / width,
    (window.height - insets.top - insets.bottom - SURROUNDING_HEIGHT) / height,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-[20px]"
      style={{ width: width * scale, height: height * scale }}
    >
      <View
        style={{
          position: 'absolute',
          width,
          height,
          transformOrigin: 'top left',
          transform: [{ scale }],
        }}
      >
        {children}
      </View>
    </View>
  );
}
