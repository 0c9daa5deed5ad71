import { WINDOWS } from '../../../../store/model/mount/recipe';
import { grown, type Rect } from '../../../../store/model/mount/rect';
import type { Layout } from '../../../../store/model/mount/layout';
import { FAN_HALF_ANGLE, type Window } from '../../../../store/model/mount/window';
import { boxOf } from '../brush';

export const WINDOW = `
uniform float shape;
uniform float4 opening;
uniform float4 arc;

// The distance out from the window's edge, and the direction in which it grows.
float3 fromWindow(float2 p) {
  float2 q = p - arc.xy;
  if (shape < 0.5) {
    float2 past = abs(q) - 0.5 * opening.zw;
    return past.x > past.y ? float3(past.x, sign(q.x), 0.0) : float3(past.y, 0.0, sign(q.y));
  }
  float radius = max(length(q), 1e-4);
  float3 edge = float3(radius - arc.w, q / radius);
  if (shape < 1.5) return edge;
  if (arc.z - radius > edge.x) edge = float3(arc.z - radius, -q / radius);
  float2 rib = float2(sign(q.x) * ${Math.cos(FAN_HALF_ANGLE)}, ${Math.sin(FAN_HALF_ANGLE)});
  return dot(q, rib) > edge.x ? float3(dot(q, rib), rib) : edge;
}`;

export const windowUniforms = ({ shape, bounds, centre, innerRadius, outerRadius }: Window) => ({
  shape: WINDOWS.indexOf(shape),
  opening: boxOf(bounds),
  arc: [...centre, innerRadius, outerRadius],
});

/** The part of the work that the mat neither covers nor shades. */
export const clearOfMat = ({ work }: Layout): Rect => grown(work, -0.8);
