import { useTheme } from '../hooks/useTheme';
import { Box, type BoxProps } from './Box';

export function Card({ style, ...props }: BoxProps) {
  const { colors } = useTheme();
  return (
    <Box
      background="card"
      border="cardBorder"
      padding="md"
      radius="card"
      style={[{ borderWidth: 2, boxShadow: `0 3px 6px ${colors.shadow}` }, style]}
      {...props}
    />
  );
}

/** The dark card. Its content uses the `onPanel` colors. */
export function Panel(props: BoxProps) {
  return <Box background="panel" padding="md" radius="card" {...props} />;
}

export function PanelTile(props: BoxProps) {
  return <Box background="panelTile" border="panelLine" radius="control" {...props} />;
}
