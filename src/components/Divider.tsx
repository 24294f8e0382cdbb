import { memo } from 'react';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { Box } from './Box';

export const Divider = memo(function Divider() {
  return <Box background="rule" style={{ height: 1 }} />;
});

/** The dashed rule of the dark card. It is drawn, since iOS cannot dash one side of a border. */
export const PanelDivider = memo(function PanelDivider() {
  const { colors } = useTheme();
  return (
    <Svg height={2} width="100%">
      <Line stroke={colors.panelLine} strokeDasharray="4 3" x1={0} x2="100%" y1={1} y2={1} />
    </Svg>
  );
});
