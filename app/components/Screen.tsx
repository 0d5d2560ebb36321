import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useContext, useRef, useState } from 'react';
import { FlatList, type FlatListProps, type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_PADDING = 16;
const CONTENT_GAP = 12;
/** Keeps a focused field's inline error above the keyboard too. */
const FOCUSED_FIELD_MARGIN = 56;

interface FrameProps {
  header: ReactNode;
  /** The main action. It stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
}

/** The tab bar and a footer each cover the bottom safe area themselves. */
function useContentStyle(hasFooter: boolean) {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab || hasFooter ? 0 : insets.bottom;
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 2,
    paddingBottom: SCREEN_PADDING + bottomInset,
  };
}

function ScreenFooter({
  onHeightChange,
  children,
}: PropsWithChildren<{ onHeightChange?(height: number): void }>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="gap-1 border-t border-border bg-surface px-4 pt-3"
        style={{ paddingBottom: insets.bottom + CONTENT_GAP }}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

type ScreenProps = FrameProps & Pick<ScrollViewProps, 'refreshControl' | 'children'>;

/** A scrolling screen. It spaces its children and keeps the focused field above the keyboard. */
export function Screen({ header, footer, refreshControl, children }: ScreenProps) {
  const contentStyle = useContentStyle(Boolean(footer));
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background">
      {header}
      <KeyboardAwareScrollView
        // A hardware keyboard can then scroll a screen that has no controls.
        tabIndex={0}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={{ ...contentStyle, gap: CONTENT_GAP }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </View>
  );
}

/** A screen whose content is a virtualized list. Its items provide their own spacing. */
export function ListScreen<Item>({
  header,
  footer,
  ...listProps
}: FrameProps & FlatListProps<Item>) {
  const contentStyle = useContentStyle(Boolean(footer));
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <View className="flex-1 bg-background">
      {header}
      <FlatList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={contentStyle}
        {...listProps}
      />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}
