import type { WidgetBridge } from '../../src/platform/platform.interface';
import type { WidgetSnapshot } from '../../src/types/widget.type';

export interface RecordingWidgetBridge extends WidgetBridge {
  snapshots: WidgetSnapshot[];
}

export function createRecordingWidgetBridge(): RecordingWidgetBridge {
  const snapshots: WidgetSnapshot[] = [];

  return {
    snapshots,
    async writeSnapshot(snapshot) {
      snapshots.push(snapshot);
    },
  };
}
