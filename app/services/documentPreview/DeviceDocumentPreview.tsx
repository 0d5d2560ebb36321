import { WebView } from 'react-native-webview';
import type { DocumentPreviewProps } from './DocumentPreviewProps';

/** WebView hands a URL outside `originWhitelist` to the system browser, so all pass and are refused here. */
const ALL_ORIGINS = ['*'];

/** The URL under which WebView loads an `html` source. */
const DOCUMENT_URL = 'about:blank';

export function DeviceDocumentPreview({
  html,
  accessibilityLabel,
  backgroundColor,
}: DocumentPreviewProps) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      textZoom={100}
      style={{ backgroundColor }}
    />
  );
}
