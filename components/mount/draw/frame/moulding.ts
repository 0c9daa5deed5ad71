import type { Moulding } from '../../../../store/model/mount/frames';
import type { Layout } from '../../../../store/model/mount/layout';
import { grown } from '../../../../store/model/mount/rect';
import { boxOf, type Brush } from '../brush';
import { sampler } from '../kit';
import { MATERIAL, materialUniforms, profilePixels, samplesFor } from './material';

const MOULDING = `${MATERIAL}
uniform float4 sight;
uniform float face;
uniform float corner;
uniform float giltTo;

half4 main(float2 p) {
  float2 centred = p - sight.xy - 0.5 * sight.zw;
  float2 past = abs(centred) - 0.5 * sight.zw;
  // Rails meet where a point is as far past one side as past the other: a true mitre.
  bool upright = past.x > past.y;
  float rail = upright ? 1.0 + step(0.0, centred.x) : 3.0 + step(0.0, centred.y);
  float along = upright ? p.y : p.x;
  float across = max(past.x, past.y);
  float2 way = upright ? float2(sign(centred.x), 0.0) : float2(0.0, sign(centred.y));
  float gap = across;
  float2 bend = past + corner;
  if (corner > 0.0 && min(bend.x, bend.y) > 0.0) {
    gap = length(bend) - corner;
    way = normalize(bend) * sign(centred);
  }

  float gold = giltTo > 0.0 ? inside(gap - giltTo * face) : 0.0;
  float3 colour = mix(grainOf(along, across, rail), float3(0.78, 0.62, 0.32), gold);
  colour = finish(colour, along, gap / face, way, rail, max(metal, gold));
  float hair = max(0.022, pixel);
  colour *= 1.0 - (0.011 / hair) * saturate(1.0 - 0.7 * abs(past.x - past.y) / hair);
  float cover = inside(-gap) * inside(gap - face);
  return half4(colour * cover, cover);
}`;

const LIP_SHADOW = `
uniform float4 sight;
uniform float depth;

half4 main(float2 p) {
  float2 near = p - sight.xy;
  float2 reach = near / (depth * -LIGHT.xy / LIGHT.z);
  float2 clear = smoothstep(0.1, 1.7, reach);
  float contact = exp(min(0.0, boxDistance(p, sight)) / (0.22 * depth));
  return half4(0.0, 0.0, 0.0, 0.3 * (1.0 - clear.x * clear.y) + 0.16 * contact);
}`;

/** The radius of the inner corner. */
const cornerOf = ({ rounding = 0 }: Moulding, { face, border }: Layout) =>
  Math.min(Math.max(0, rounding - 1) * face, border);

export function drawMoulding(brush: Brush, layout: Layout, frame: Moulding) {
  const { board, face, gauge } = layout;
  const depth = frame.depthCm * gauge;
  const sight = boxOf(board);
  brush.shade(LIP_SHADOW, board, { sight, depth }, { hole: grown(board, -1.5 * depth) });

  const profileSamples = samplesFor(face / brush.pixel);
  const profile = brush.kit.texture(`${frame.id} ${profileSamples}`, () =>
    profilePixels(frame.profile, profileSamples),
  );
  const corner = frame.rounding ? Math.max(1e-3, cornerOf(frame, layout)) : 0;
  const uniforms = {
    ...materialUniforms(frame.material),
    profileSamples,
    sight,
    face,
    corner,
    giltTo: frame.giltTo ?? 0,
  };
  brush.shade(MOULDING, grown(board, face), uniforms, {
    children: [sampler(profile)],
    hole: grown(board, -corner),
  });
}
