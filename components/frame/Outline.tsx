import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Point } from '../../store/model/corners';
import { color } from '../ui/tokens';
import type { Size } from '../ui/useSize';

/** Dims all that lies outside some points, given as fractions of the picture. */
export function Outline({ points, size }: { points: readonly Point[]; size: Size }) {
  const outline = `M${points.map(([x, y]) => `${x * size.width} ${y * size.height}`).join('L')}z`;
  return (
    <Svg aria-hidden {...size} style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Path d={`M0 0H${size.width}V${size.height}H0z${outline}`} fillRule="evenodd" fill={color.scrim} />
      <Path d={outline} fill="none" stroke={color.inverse} strokeWidth={1.5} />
    </Svg>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
