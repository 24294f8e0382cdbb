import type { PropsWithChildren, Ref } from 'react';
import type { View } from 'react-native';
import { Box } from '../Box';

/**
 * `ref` is the view to capture. Only the preview has rounded corners: many apps show the
 * transparent corners of an image as black or white.
 */
export function CaptureArea({ ref, children }: PropsWithChildren<{ ref: Ref<View> }>) {
  return (
    <Box radius="chart" style={{ overflow: 'hidden' }}>
      <Box ref={ref} background="panel" collapsable={false} testID="share-card">
        {children}
      </Box>
    </Box>
  );
}
