/** Resolves after the next frame, so that the feedback to a tap shows before the work that it starts. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
