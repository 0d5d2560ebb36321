import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deviceImageCapture } from './deviceImageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = { tag: 7 };
const SIZE = { width: 1080, height: 1920 };

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/cache/story.png', android: 'file:///cache/story.png' }),
  );
});

it('passes the size in points on iOS and in pixels on Android', async () => {
  await deviceImageCapture.captureView(VIEW, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(VIEW, {
    format: 'png',
    result: 'tmpfile',
    ...Platform.select({
      ios: { width: 360, height: 640 },
      android: { width: 1080, height: 1920 },
    }),
  });
});

it('returns a file URI', async () => {
  expect(await deviceImageCapture.captureView(VIEW, SIZE)).toBe('file:///cache/story.png');
});

it('rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('No view found'));

  await expect(deviceImageCapture.captureView(VIEW, SIZE)).rejects.toThrow('No view found');
});
