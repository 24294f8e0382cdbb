import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { THEMES } from '../../constants/theme.constant';
import type { ThemeChoice } from '../../types/theme.type';

const FRAME = { x: 1, y: 1, width: 42, height: 42, rx: 11 };
const RIGHT_HALF_PATH = 'M22 1h10a11 11 0 0 1 11 11v20a11 11 0 0 1-11 11H22z';

/** A miniature of Today in a theme's colors. For `system`, half of the page is dark. */
export function ThemeSwatch({ choice }: { choice: ThemeChoice }) {
  const { colors } = THEMES[choice === 'system' ? 'light' : choice];
  return (
    <Svg aria-hidden height={44} width={44}>
      <Rect {...FRAME} fill={colors.page} />
      {choice === 'system' && <Path d={RIGHT_HALF_PATH} fill={THEMES.dark.colors.page} />}
      <Rect {...FRAME} fill="none" stroke={colors.outline} strokeWidth={1.5} />
      <Rect fill={colors.panelTile} height={18} rx={5} width={30} x={7} y={7} />
      <Circle cx={16} cy={16} fill="none" r={4} stroke={colors.proteinOnPanel} strokeWidth={2} />
      <Circle cx={28} cy={16} fill="none" r={4} stroke={colors.fiberOnPanel} strokeWidth={2} />
      <Rect fill={colors.primary} height={9} rx={4.5} width={30} x={7} y={28} />
    </Svg>
  );
}
