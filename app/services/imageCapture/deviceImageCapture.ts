import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageCapture } from './ImageCapture';

export const deviceImageCapture: ImageCapture = {
  async captureView(view, { width, height }) {
    // iOS takes the size in points and returns a file path; Android takes pixels and returns a URI.
    const isIos = Platform.OS === 'ios';
    const scale = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: width / scale,
      height: height / scale,
    });
    return isIos ? `file://${location}` : location;
  },
};
