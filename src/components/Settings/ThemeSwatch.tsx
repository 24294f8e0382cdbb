import Svg, { Circle, Path } from 'react-native-svg';
import { THEMES } from '../../constants/theme.constant';
import type { ThemeChoice } from '../../types/theme.type';

const CENTER = { cx: 20, cy: 20 };
const RIGHT_HALF_PATH = 'M20 1a19 19 0 0 1 0 38z';

/** A theme's button color on its page color. For `system`, half of the page is dark. */
export function ThemeSwatch({ choice }: { choice: ThemeChoice }) {
  const { colors } = THEMES[choice === 'system' ? 'light' : choice];
  return (
    <Svg aria-hidden height={40} width={40}>
      <Circle {...CENTER} fill={colors.page} r={19} />
      {choice === 'system' && <Path d={RIGHT_HALF_PATH} fill={THEMES.dark.colors.page} />}
      <Circle {...CENTER} fill="none" r={19} stroke={colors.outline} strokeWidth={2} />
      <Circle {...CENTER} fill={colors.primary} r={11} />
    </Svg>
  );
}
