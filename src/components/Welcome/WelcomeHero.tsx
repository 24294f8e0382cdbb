import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Polygon } from 'react-native-svg';
import { displayName } from '../../../app.json';
import { FOOD_ICONS } from '../../constants/foodIcon.constant';
import { SPACING } from '../../constants/layout.constant';
import { THEMES } from '../../constants/theme.constant';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { BrandMark } from '../BrandMark';
import { IconDisc } from '../Icon';

/** The green panel has the same colors in every theme. */
const HERO_THEME = THEMES.light;

const FOOD_GROUPS = ['legumes', 'seafood', 'fruits', 'eggs', 'vegetables'] as const;

/** Below this window height, in text-relative units, the full-size panel would hide the text. */
const MIN_FULL_SIZE_HEIGHT = 660;

const EDGE_HEIGHT = 130;
const DISC_SIZE = 48;

/** How far the slanted edge rises from left to right. */
const EDGE_RISE = 64;

/** Light status bar icons over a green strip that does not scroll. */
export function HeroStatusBar() {
  const { top } = useSafeAreaInsets();
  return (
    <Box style={{ height: top, backgroundColor: HERO_THEME.colors.primary }}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
    </Box>
  );
}

/** The mark and the name on a green panel, which grows to fill the screen. */
export function WelcomeHero() {
  const { height, fontScale } = useWindowSize();
  const isCompact = height / fontScale < MIN_FULL_SIZE_HEIGHT;
  return (
    <>
      <ThemeContext value={HERO_THEME}>
        <Box align="center" background="primary" justify="center" style={styles.panel}>
          <Box background="tint" padding="xs" radius="pill">
            <BrandMark size={isCompact ? 56 : 112} />
          </Box>
          <AppText
            color="onPrimary"
            role="heading"
            size="display"
            style={!isCompact && styles.fullSizeName}
          >
            {displayName}
          </AppText>
        </Box>
      </ThemeContext>
      <SlantedEdge />
    </>
  );
}

/** The polygon above a line that starts at `leftY` and ends at `rightY`. */
function getPolygonPoints(leftY: number, rightY: number): string {
  return `0,0 100,0 100,${rightY} 0,${leftY}`;
}

function SlantedEdge() {
  const { colors } = useTheme();
  return (
    <Box aria-hidden row justify="space-around" style={styles.edge}>
      <Box style={StyleSheet.absoluteFill}>
        <Svg height="100%" preserveAspectRatio="none" viewBox="0 0 100 100" width="100%">
          <Polygon fill={colors.tint} points={getPolygonPoints(100, 70)} />
          <Polygon fill={HERO_THEME.colors.accent} points={getPolygonPoints(82, 44)} />
          <Polygon fill={HERO_THEME.colors.primary} points={getPolygonPoints(70, 12)} />
        </Svg>
      </Box>
      {FOOD_GROUPS.map((group, index) => (
        <Box
          key={group}
          background="page"
          padding="xxs"
          radius="pill"
          style={{ top: EDGE_RISE * (0.5 - (index + 0.5) / FOOD_GROUPS.length) }}
        >
          <IconDisc {...FOOD_ICONS[group]} size={DISC_SIZE} />
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingTop: SPACING.md },
  fullSizeName: { fontSize: 64, lineHeight: 88 },
  // The overlap hides the seam that pixel rounding leaves under the panel.
  edge: { height: EDGE_HEIGHT, marginTop: -1 },
});
