import { toPng } from 'html-to-image';
import type { ImageCapture } from '../../app/services/imageCapture/ImageCapture';

export const browserImageCapture: ImageCapture = {
  // In react-native-web, the ref of a view is its DOM element.
  captureView: (view, { width, height }) =>
    toPng(view as unknown as HTMLElement, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
    }),
};
