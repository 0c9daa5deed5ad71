import { rgbOf } from '../../../store/model/mount/color';
import type { Layout } from '../../../store/model/mount/layout';
import { around, grown } from '../../../store/model/mount/rect';
import { boxOf, type Brush } from './brush';

const WALL = `
uniform float4 wall;
uniform float4 room;
uniform float4 body;
uniform float4 roller;
uniform float2 standOff;
uniform float corner;

float beneath(float2 p, float4 box, float height, float soft) {
  float2 q = abs(p + height * LIGHT.xy / LIGHT.z - box.xy - 0.5 * box.zw) - 0.5 * box.zw + corner;
  float gap = length(max(q, 0.0)) + min(max(q.x, q.y), 0.0) - corner;
  return 1.0 - smoothstep(-soft, soft, gap + 0.2 * soft);
}

// A dark line where the piece meets the wall, its cast shadow, and the soft one of the room's light.
float shadowOf(float2 p, float4 box, float height) {
  return 0.3 * beneath(p, box, 0.2 * height, 0.25 * height + pixel) + 0.27 * beneath(p, box, 0.75 * height, 0.7 * height) + 0.12 * beneath(p, box, 1.1 * height, 2.2 * height);
}

half4 main(float2 p) {
  float shadow = shadowOf(p, body, standOff.x);
  if (standOff.y > 0.0) shadow = max(shadow, shadowOf(p, roller, standOff.y));
  float2 place = (p - room.xy) / room.zw - 0.5;
  float plaster = 0.014 * noise(TURN * p * 5.0).r * seen(5.0);
  float3 colour = wall.rgb * (1.0 + 0.07 * dot(place, LIGHT.xy) + plaster) * (1.0 - shadow * float3(0.99, 1.0, 1.02));
  return half4(saturate(colour) * wall.a, max(wall.a, shadow));
}`;

/** The wall, and the shadows on it. With no wall, only the shadows are left. */
export function drawWall(
  brush: Brush,
  { canvas, board, face, frame, rods, gauge }: Layout,
  color: string | null,
) {
  const moulding = frame?.kind === 'moulding' ? frame : undefined;
  const rolled = rods.filter(({ role }) => role !== 'stave').map(({ rect }) => rect);
  const body = around([
    grown(board, face),
    ...rods.filter(({ role }) => role === 'stave').map(({ rect }) => rect),
  ]);
  const uniforms = {
    wall: color ? [...rgbOf(color), 1] : [0, 0, 0, 0],
    room: boxOf(canvas),
    body: boxOf(body),
    roller: boxOf(rolled.length > 0 ? around(rolled) : body),
    standOff: [gauge * (moulding ? 1.9 + 0.5 * moulding.depthCm : 1.1), rolled.length > 0 ? 2.2 * gauge : 0],
    corner: (moulding?.rounding ?? 0) * face,
  };
  // Thumbnails and rounding to whole pixels show a little more than the canvas.
  brush.shade(WALL, grown(canvas, canvas.width + canvas.height), uniforms, { hole: board });
}
