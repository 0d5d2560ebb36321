import { PixelRatio } from 'react-native';

/** In pixels. */
export const STORY_SIZE = { width: 1080, height: 1920 };

/** The story is designed on a grid of 360 by 640 units. */
export const STORY_GRID = { width: 360, height: 640 };
export const STORY_CONTENT_WIDTH = 304;

/**
 * Converts grid units to points, so that the story's view has exactly `STORY_SIZE` pixels on every
 * device. Its capture then needs no resampling, whatever the screen's width and density.
 */
export function toPoints(units: number): number {
  return (units * STORY_SIZE.width) / STORY_GRID.width / PixelRatio.get();
}
