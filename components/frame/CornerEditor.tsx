import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { movedCorner, type Corners, type Point } from '../../store/model/corners';
import { cornerNames } from '../../store/model/text/frame';
import { Picture } from '../ui/Picture';
import { color, radius } from '../ui/tokens';
import type { Size } from '../ui/useSize';
import { Handle } from './Handle';
import { Outline } from './Outline';

const LOUPE = 112;
const MAGNIFICATION = 2.5;

interface Props {
  file: string;
  size: Size;
  corners: Corners;
  onChange: (corners: Corners) => void;
}

/** Shows what the finger covers, on the far side of the picture. */
function Loupe({ file, size, corners, at: [x, y] }: Omit<Props, 'onChange'> & { at: Point }) {
  const large = { width: size.width * MAGNIFICATION, height: size.height * MAGNIFICATION };
  return (
    <View testID="loupe" style={[styles.loupe, x < 0.5 ? { right: 0 } : { left: 0 }]}>
      <View style={[large, { left: LOUPE / 2 - x * large.width, top: LOUPE / 2 - y * large.height }]}>
        <Picture file={file} style={large} />
        <Outline points={corners} size={large} />
      </View>
    </View>
  );
}

export function CornerEditor({ file, size, corners, onChange }: Props) {
  const [drag, setDrag] = useState<{ corner: number; corners: Corners }>();
  const shown = drag?.corners ?? corners;
  const held = drag && shown[drag.corner];
  return (
    <>
      <Picture file={file} style={size} />
      <Outline points={shown} size={size} />
      {shown.map(([x, y], corner) => (
        <Handle
          key={corner}
          label={cornerNames[corner] ?? ''}
          x={x * size.width}
          y={y * size.height}
          onDrag={(dx, dy, done) => {
            const next = movedCorner(corners, corner, dx / size.width, dy / size.height) ?? shown;
            setDrag(done ? undefined : { corner, corners: next });
            if (done) onChange(next);
          }}
        />
      ))}
      {held && <Loupe file={file} size={size} corners={shown} at={held} />}
    </>
  );
}

const styles = StyleSheet.create({
  loupe: {
    position: 'absolute',
    top: 0,
    width: LOUPE,
    height: LOUPE,
    overflow: 'hidden',
    borderRadius: radius.round,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: color.inverse,
    backgroundColor: color.text,
    pointerEvents: 'none',
  },
});
