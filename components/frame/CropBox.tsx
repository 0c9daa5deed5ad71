import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../store/model/corners';
import { movedCrop, resizedCrop, type CropRect } from '../../store/model/edit';
import { cornerNames } from '../../store/model/text/frame';
import { useDrag, type Drag } from '../ui/useDrag';
import type { Size } from '../ui/useSize';
import { Handle } from './Handle';
import { Outline } from './Outline';

interface Props {
  size: Size;
  crop: CropRect;
  keepShape: boolean;
  onChange: (crop: CropRect) => void;
}

export function CropBox({ size, crop, keepShape, onChange }: Props) {
  const [dragged, setDragged] = useState<CropRect>();
  const { x, y, w, h } = dragged ?? crop;
  const points: Point[] = [
    [x, y],
    [x + w, y],
    [x + w, y + h],
    [x, y + h],
  ];
  const dragging =
    (cropAt: (dx: number, dy: number) => CropRect): Drag =>
    (dx, dy, done) => {
      const next = cropAt(dx / size.width, dy / size.height);
      setDragged(done ? undefined : next);
      if (done) onChange(next);
    };
  return (
    <>
      <Outline points={points} size={size} />
      <View {...useDrag(dragging((dx, dy) => movedCrop(crop, dx, dy)))} style={styles.body} />
      {points.map(([left, top], corner) => (
        <Handle
          key={corner}
          label={cornerNames[corner] ?? ''}
          x={left * size.width}
          y={top * size.height}
          onDrag={dragging((dx, dy) => resizedCrop(crop, corner, dx, dy, keepShape))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ body: { position: 'absolute', inset: 0, touchAction: 'none' } });
