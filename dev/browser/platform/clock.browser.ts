import type { Clock } from '../../../src/platform/platform.interface';
import { previewSettings } from '../state/settings.state';

export const browserClock: Clock = {
  getNow() {
    const { clockOverride } = previewSettings.read();
    if (!clockOverride) {
      return new Date();
    }
    const elapsedMs = Date.now() - clockOverride.setAtMs;
    return new Date(Date.parse(clockOverride.dateTime) + elapsedMs);
  },
};
