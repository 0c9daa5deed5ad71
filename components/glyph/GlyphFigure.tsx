import Svg, { Path } from 'react-native-svg';
import { useAppSelector } from '../../store/hooks';
import { selectIsFavourite } from '../../store/favourites';
import { favouritePicturePath } from '../../store/model/favourite';
import type { Glyph } from '../../store/model/glyph';
import { Picture } from '../ui/Picture';
import { color } from '../ui/tokens';

/** A glyph, centred in a square of this side. */
export function GlyphFigure({ glyph, side }: { glyph: Glyph; side: number }) {
  if (!glyph.outline) return <Cut glyph={glyph} side={side} />;
  return (
    <Svg aria-hidden width={side} height={side} viewBox={`0 0 ${glyph.width} ${glyph.height}`}>
      <Path d={glyph.outline} fill={color.text} />
    </Svg>
  );
}

function Cut({ glyph, side }: { glyph: Glyph; side: number }) {
  const kept = useAppSelector((state) => selectIsFavourite(state, 'glyph', glyph.id));
  return (
    <Picture
      file={kept ? favouritePicturePath('glyph', glyph.id) : undefined}
      url={glyph.assetUrl}
      allowDownscaling={false}
      style={{ width: side, height: side }}
    />
  );
}
