/** The preview fills its parent. */
export interface DocumentPreviewProps {
  html: string;
  accessibilityLabel: string;
  backgroundColor: string;
}
