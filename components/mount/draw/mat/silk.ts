import type { SkImage } from '@shopify/react-native-skia';
import { lumaOf, rgbOf, scaled, type Rgb } from '../../../../store/model/mount/color';
import type { Layout, Panel } from '../../../../store/model/mount/layout';
import type { MatColor, SilkMat } from '../../../../store/model/mount/mats';
import { MOTIF_UNITS, MOTIFS, type Motif } from '../../../../store/model/mount/motifs';
import type { Rect } from '../../../../store/model/mount/rect';
import { boxOf, type Brush } from '../brush';
import { sampler, SK, type Kit } from '../kit';
import { clearOfMat, WINDOW, windowUniforms } from './window';

const DIVIDER = rgbOf('#e0d2b0');
const BRONZE = rgbOf('#54402c');
const BROCADE_GOLD = rgbOf('#bfa36a');
const STRIP_CM = 0.22;

const SILK = `
uniform shader motifTexture;
${WINDOW}
uniform float4 panel;
uniform float3 dye;
uniform float3 figureDye;
uniform float3 stripDye;
uniform float motifScale;
uniform float strip;
uniform float seam;
uniform float2 shift;
uniform float2 roll;

half4 main(float2 p) {
  float gap = fromWindow(p).x;
  float edge = boxDistance(p, panel);
  float2 q = p + shift;
  float3 drape = noise(TURN * q * 0.07);
  float cloth = weave(q, 16.0);
  // The figure is the same thread floated the other way, so it shows more or less as the silk takes the light.
  float figure = motifTexture.eval((q + 0.25 * drape.gb + 0.02 * cloth) * motifScale).r;
  float3 colour = mix(dye, figureDye, figure * (0.85 + 0.9 * drape.g));
  colour *= 1.0 + (0.07 - 0.03 * figure) * cloth + 0.04 * drape.r;
  colour = mix(colour, stripDye * (1.0 + 0.05 * cloth), inside(gap - strip));
  float hair = max(0.03, pixel);
  colour *= 1.0 - (0.03 / hair) * (seam * saturate(1.0 + edge / hair) + 0.16 * saturate(1.0 - abs(gap) / hair));
  // Wrapped round a rod, it is shaded as a cylinder.
  float across = dot((p - panel.xy) / panel.zw * 2.0 - 1.0, roll);
  float lit = dot(float3(across * roll, sqrt(max(0.0, 1.0 - across * across))), LIGHT);
  colour *= mix(1.0, 0.5 + 0.62 * max(lit, -0.15), roll.x + roll.y);
  float cover = inside(edge) * inside(-gap);
  return half4(colour * cover, cover);
}`;

/** A tile is drawn near the size at which it will be seen, so that it neither blurs nor shimmers. */
function motifImage(kit: Kit, motif: Motif, pixel: number): SkImage {
  const { repeatCm, lines, lineWidth, solids } = MOTIFS[motif];
  const side = 2 ** Math.min(9, Math.max(3, Math.round(Math.log2(repeatCm / pixel))));
  const draw: Parameters<Kit['paint']>[2] = (canvas, own) => {
    const paint = own(kit.Skia.Paint());
    paint.setColor(kit.Skia.Color('#fff'));
    paint.setStrokeWidth(lineWidth);
    paint.setStrokeCap(SK.round);
    canvas.clear(kit.Skia.Color('#000'));
    canvas.scale(side / MOTIF_UNITS, side / MOTIF_UNITS);
    for (const data of [solids, lines]) {
      const path = data ? kit.Skia.Path.MakeFromSVGString(data) : null;
      for (let copy = 0; path && copy < 9; copy++) {
        canvas.save();
        canvas.translate(((copy % 3) - 1) * MOTIF_UNITS, (Math.floor(copy / 3) - 1) * MOTIF_UNITS);
        canvas.drawPath(path, paint);
        canvas.restore();
      }
      path?.dispose();
      paint.setStyle(SK.stroke);
    }
  };
  return kit.texture(`${motif} ${side}`, () => kit.paint(side, side, draw));
}

const BROCADE: Motif = 'tortoiseshell';
const BROCADE_REDUCTION = 0.4;

/** The tiles that a mat needs. They are painted, so they are made before the mount is. */
export const motifsFor = (kit: Kit, mat: SilkMat, pixel: number) => ({
  figure: motifImage(kit, mat.motif ?? 'coin', pixel),
  brocade: motifImage(kit, BROCADE, pixel / BROCADE_REDUCTION),
});

export interface Silk {
  mat: SilkMat;
  color: MatColor;
  motifs: ReturnType<typeof motifsFor>;
}

function dyeOf({ mat, color }: Silk, role: Panel['role']): Rgb {
  const [first, second] = [rgbOf(color.hex), rgbOf(color.second)];
  if (mat.mount === 'xuanhe')
    return {
      surround: DIVIDER,
      divider: DIVIDER,
      ribbon: DIVIDER,
      edging: BRONZE,
      head: scaled(second, 1.25),
      brocade: second,
    }[role];
  if (role === 'ribbon') return mat.mount === 'one-colour' ? second : first;
  return role === 'surround' ? first : second;
}

/** One piece of silk. `roll` wraps it round a rod that lies across that direction. */
export function drawSilk(
  brush: Brush,
  layout: Layout,
  silk: Silk,
  role: Panel['role'],
  rect: Rect,
  roll = [0, 0],
) {
  const { mat, color, motifs } = silk;
  const dye = dyeOf(silk, role);
  const brocade = role === 'brocade';
  const figured = mat.motif && role !== 'edging';
  const tile = brocade ? motifs.brocade : motifs.figure;
  const repeatCm = brocade
    ? MOTIFS[BROCADE].repeatCm * BROCADE_REDUCTION
    : MOTIFS[mat.motif ?? 'coin'].repeatCm;
  const uniforms = {
    ...windowUniforms(layout.window),
    panel: boxOf(rect),
    dye,
    figureDye: brocade ? BROCADE_GOLD : scaled(dye, figured ? 1 + 0.046 / lumaOf(dye) : 1),
    stripDye:
      mat.mount === 'xuanhe' ? BRONZE : lumaOf(rgbOf(color.hex)) < 0.4 ? DIVIDER : rgbOf(color.second),
    motifScale: tile.width() / repeatCm,
    strip: brocade ? -1 : Math.min(STRIP_CM * layout.gauge, layout.border / 3),
    seam: role === 'ribbon' ? 0.45 : 0.22,
    // Each piece is cut from another part of the bolt.
    shift: brocade
      ? [0, repeatCm / 2 - rect.y - rect.height / 2]
      : [rect.y * 1.7, rect.x * 1.3 + rect.height],
    roll,
  };
  const base = role === 'surround' || role === 'divider';
  brush.shade(SILK, rect, uniforms, {
    children: [sampler(tile, 'repeat')],
    hole: base && rect === layout.board ? clearOfMat(layout) : undefined,
  });
}
