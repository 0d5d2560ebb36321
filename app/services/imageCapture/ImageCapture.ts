import type { View } from 'react-native';

export interface ImageCapture {
  /** Renders `view` at `size` in pixels and returns the URI of a temporary PNG file. */
  captureView(view: View, size: { width: number; height: number }): Promise<string>;
}
