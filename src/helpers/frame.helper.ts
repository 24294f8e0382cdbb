/** Resolves after the next frame, so that later work does not delay what was just rendered. */
export function waitForNextFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
