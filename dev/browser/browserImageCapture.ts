import type { ImageCapture } from '../../app/services/imageCapture/ImageCapture';

export const browserImageCapture: ImageCapture = {
  async captureView(view, { width, height }) {
    const { toPng } = await import('html-to-image');
    // In react-native-web, the ref of a view is its DOM element.
    return toPng(view as unknown as HTMLElement, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
    });
  },
};
