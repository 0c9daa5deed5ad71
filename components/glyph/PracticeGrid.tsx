import { G, Path } from 'react-native-svg';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { GRIDS, type Grid } from '../../store/model/settings';
import { dictionary, gridNames } from '../../store/model/text/dictionary';
import { settingsChanged } from '../../store/settings';
import { Segmented } from '../ui/Segmented';
import { color } from '../ui/tokens';

/** From x, y to x, y, in shares of the square. */
const LINES: Record<Grid, number[][]> = {
  none: [],
  rice: [
    [0.5, 0, 0.5, 1],
    [0, 0.5, 1, 0.5],
    [0, 0, 1, 1],
    [1, 0, 0, 1],
  ],
  nine: [1 / 3, 2 / 3].flatMap((at) => [
    [at, 0, at, 1],
    [0, at, 1, at],
  ]),
};

/** The red lines of practice paper, to go inside an Svg. They stay hairlines however large the square. */
export function PracticeGrid({ side, x = 0, y = 0 }: { side: number; x?: number; y?: number }) {
  const grid = useAppSelector((state) => state.settings.grid);
  if (grid === 'none') return null;
  const lines = LINES[grid].map(
    (line) => `M${line.map((share, at) => share * side + (at % 2 ? y : x)).join(' ')}`,
  );
  return (
    <G testID={`grid-${grid}`} stroke={color.accent} fill="none" strokeWidth={1}>
      <Path d={lines.join('')} strokeOpacity={0.45} strokeDasharray={[5, 4]} />
      <Path d={`M${x + 0.5} ${y + 0.5}h${side - 1}v${side - 1}h${1 - side}z`} strokeOpacity={0.7} />
    </G>
  );
}

export function GridChoice() {
  const dispatch = useAppDispatch();
  return (
    <Segmented
      label={dictionary.grid}
      options={GRIDS.map((value) => ({ value, label: gridNames[value] }))}
      value={useAppSelector((state) => state.settings.grid)}
      onChange={(grid) => dispatch(settingsChanged({ grid }))}
    />
  );
}
