import { rgbOf } from '../../../../store/model/mount/color';
import type { Layout } from '../../../../store/model/mount/layout';
import type { CardMat, MatColor } from '../../../../store/model/mount/mats';
import { boxOf, type Brush } from '../brush';
import { clearOfMat, WINDOW, windowUniforms } from './window';

const BEVEL_CM = 0.2;
const REVEAL_CM = 0.6;

const CARD = `${WINDOW}
uniform float4 board;
uniform float3 face;
uniform float3 lower;
uniform float3 core;
uniform float linen;
uniform float bevel;
uniform float reveal;
uniform float fillet;
uniform float groove;
uniform float lift;

float between(float gap, float from, float to) { return inside(gap - to) - inside(gap - from); }

// A 45° cut that faces this way, against the flat of the board.
float3 cut(float2 way) { return core * (0.925 + dot(way, LIGHT.xy) * float3(0.19, 0.21, 0.26)); }

// The shadow that an edge this high casts inwards, where the edge lies towards the light.
float shadowOf(float depth, float2 way, float height) {
  float reach = height * max(0.12, 0.25 + 1.5 * dot(way, LIGHT.xy));
  float soft = max(reach, pixel);
  return 0.36 * (reach / soft) * (1.0 - smoothstep(0.0, 1.4 * soft, depth));
}

half4 main(float2 p) {
  float3 edge = fromWindow(p);
  float gap = edge.x;
  float2 way = edge.yz;
  float tooth = linen > 0.0 ? 0.14 * weave(p, 13.0) : 0.022 * noise(TURN * p * 17.0).r * seen(15.0) + 0.012 * noise(p * TURN * 3.0).g * seen(3.0);
  float3 colour = face * (1.0 + tooth);
  float cover = inside(-gap);
  float shadow = 0.0;

  if (lift > 0.0) {
    // The sheet floats over the board: its torn edge shows, and its shadow falls on the board.
    float3 tear = noise(p * 2.2) + 0.5 * noise(p * 9.0) * seen(9.0);
    float rise = lift * (1.0 + 0.9 * noise(p * 0.13).r);
    colour *= 1.0 - 0.4 * (1.0 - smoothstep(-0.7 * rise, 0.9 * rise, fromWindow(p + rise * LIGHT.xy).x)) - 0.12 * exp(-max(gap, 0.0) / (0.3 * lift));
    cover = inside(0.07 * lift / 0.45 * (tear.r + 0.75) - gap - 0.1 * lift / 0.45);
  } else {
    float top = reveal + fillet;
    if (reveal > 0.0) {
      colour = mix(colour, lower * (1.0 + tooth) * (1.0 - shadowOf(reveal - gap, way, bevel)), inside(gap - reveal));
      colour = mix(colour, cut(-way), inside(gap - 0.8 * bevel));
    }
    if (fillet > 0.0) {
      float across = clamp(2.0 * gap / fillet - 1.0, -1.0, 1.0);
      float lit = max(0.0, dot(float3(across * way, sqrt(1.0 - across * across)), LIGHT));
      lit = mix(0.7, lit, seen(0.8 / fillet)) * (1.0 + 0.14 * noise(p * 1.7).r);
      colour = mix(colour, mix(float3(0.33, 0.23, 0.09), float3(0.9, 0.77, 0.46), lit * lit), inside(gap - fillet));
    }
    colour = mix(colour, cut(-way), between(gap, top > 0.0 ? top : -1.0, top + bevel));
    if (groove > 0.0) {
      colour = mix(colour, cut(way), between(gap, groove - 0.7 * bevel, groove));
      colour = mix(colour, cut(-way), between(gap, groove, groove + 0.7 * bevel));
    }
    shadow = shadowOf(-gap, way, bevel + 0.3 * fillet);
  }
  return half4(colour * cover, cover + shadow * (1.0 - cover)) * inside(boxDistance(p, board));
}`;

export function drawCard(brush: Brush, layout: Layout, mat: CardMat, color: MatColor) {
  // On a narrow mat the cuts shrink with it.
  const scale = Math.min(1, layout.border / 2);
  const when = (cut: CardMat['cut'], centimetres: number) => (mat.cut === cut ? centimetres * scale : 0);
  const uniforms = {
    ...windowUniforms(layout.window),
    board: boxOf(layout.board),
    face: rgbOf(color.hex),
    lower: rgbOf(color.second),
    core: rgbOf(mat.surface === 'linen' ? color.hex : mat.core).map(
      (channel) => channel * (mat.surface === 'linen' ? 1.06 : 1),
    ),
    linen: mat.surface === 'linen',
    bevel: BEVEL_CM * scale,
    reveal: when('double', REVEAL_CM + 0.8 * BEVEL_CM),
    fillet: when('fillet', 0.6),
    groove: when('v-groove', Math.max(1.1, 0.26 * layout.border)),
    lift: when('float', 0.45),
  };
  brush.shade(CARD, layout.board, uniforms, { hole: clearOfMat(layout) });
}
