import type { WidgetSnapshot } from '../../../src/types/widget.type';
import { createSharedState } from './shared.state';

export const widgetSnapshot = createSharedState<WidgetSnapshot | null>('widget', null);
