import Svg, { Circle, Path } from 'react-native-svg';
import { THEMES } from '../constants/theme.constant';

const { panel, proteinOnPanel, fiberOnPanel } = THEMES.light.colors;

/** Two linked rings. The mark has the same colors in every theme. */
export function BrandMark({ size = 48 }: { size?: number }) {
  return (
    <Svg aria-hidden fill="none" height={size} strokeWidth={4} viewBox="0 0 48 48" width={size}>
      <Circle cx={24} cy={24} fill={panel} r={24} />
      <Circle cx={18.5} cy={24} r={8.5} stroke={proteinOnPanel} />
      <Circle cx={29.5} cy={24} r={8.5} stroke={fiberOnPanel} />
      <Path d="M18.5 15.5a8.5 8.5 0 0 1 8.5 8.5" stroke={proteinOnPanel} />
    </Svg>
  );
}
