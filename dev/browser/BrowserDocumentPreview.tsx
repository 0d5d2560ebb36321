import { View } from 'react-native';
import { useLayoutWidth } from '../../app/hooks/useLayoutWidth';
import type { DocumentPreviewProps } from '../../app/services/documentPreview/DocumentPreviewProps';
import { A4_PIXELS } from '../../app/services/pdf/pageSize';

/** A frame ignores the viewport meta tag that makes a phone fit the page, so it is scaled instead. */
export function BrowserDocumentPreview({
  html,
  accessibilityLabel,
  backgroundColor,
}: DocumentPreviewProps) {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View onLayout={handleLayout} style={{ flex: 1, overflow: 'hidden', backgroundColor }}>
      <iframe
        title={accessibilityLabel}
        srcDoc={html}
        sandbox=""
        style={{
          ...A4_PIXELS,
          position: 'absolute',
          border: 0,
          colorScheme: 'light',
          pointerEvents: 'none',
          transform: `scale(${width / A4_PIXELS.width})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}
