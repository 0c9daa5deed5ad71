import { KNOB_PROFILE, type Material, type Scroll } from '../../../../store/model/mount/frames';
import type { Layout } from '../../../../store/model/mount/layout';
import type { Rect } from '../../../../store/model/mount/rect';
import { boxOf, type Brush } from '../brush';
import { sampler } from '../kit';
import { drawSilk, type Silk } from '../mat/silk';
import { MATERIAL, materialUniforms, profilePixels, samplesFor } from './material';

const KNOB = `${MATERIAL}
uniform float4 knob;
uniform float outward;

half4 main(float2 p) {
  float2 share = (p - knob.xy) / knob.zw;
  float end = 0.5 + outward * (share.x - 0.5);
  // Turned on a lathe: a collar, a waist, and a full end with an eased rim.
  float waist = 0.13 * smoothstep(0.1, 0.2, end) * smoothstep(0.8, 0.3, end);
  float rim = max(0.0, end - 0.86) / 0.14;
  float radius = 1.0 - waist - 0.07 * (1.0 - end) - 0.16 * (1.0 - sqrt(max(0.0, 1.0 - rim * rim)));
  float across = (share.y * 2.0 - 1.0) / radius;
  float3 colour = finish(grainOf(p.x, 1.2 * across, 2.0 + outward), p.x, 0.5 + 0.5 * across, float2(0.0, 1.0), 2.0 + outward, 0.0);
  colour *= (1.0 - 0.16 * outward * rim) * (1.0 - 1.1 * waist * smoothstep(0.45, 0.15, end)) * (0.6 + 0.4 * smoothstep(0.0, 0.05, end));
  float cover = inside((abs(across) - 1.0) * radius * 0.5 * knob.w) * inside(boxDistance(p, knob));
  return half4(colour * cover, cover);
}`;

// A scroll keeps the memory of being rolled: faint waves along its length, a curl at its sides, and shade by its rods.
const HANG = `
uniform float4 board;
uniform float2 way;
uniform float gauge;

half4 main(float2 p) {
  float along = dot(p - board.xy, way);
  float across = dot(p - board.xy, way.yx);
  float2 size = float2(dot(board.zw, way), dot(board.zw, way.yx));
  float wave = noise(float2(along * 0.11, across * 0.014) / gauge).r + 0.5;
  float curl = exp((across - size.y) / (1.6 * gauge));
  float rods = exp(-along / (0.45 * gauge)) + 0.8 * exp((along - size.x) / (0.7 * gauge));
  return half4(0.0, 0.0, 0.0, (0.035 * wave + 0.07 * curl + 0.2 * rods) * inside(boxDistance(p, board)));
}`;

function drawKnob(brush: Brush, rect: Rect, material: Material, outward: number) {
  const profileSamples = samplesFor(rect.height / brush.pixel);
  const profile = brush.kit.texture(`knob ${profileSamples}`, () =>
    profilePixels(KNOB_PROFILE, profileSamples),
  );
  brush.shade(
    KNOB,
    rect,
    { ...materialUniforms(material), profileSamples, knob: boxOf(rect), outward },
    { children: [sampler(profile)] },
  );
}

function drawCord(brush: Brush, { cord, gauge }: Layout) {
  const hook = cord[2];
  if (!hook) return;
  const lifted = cord.map(([x, y]): [number, number] => [x, y - 0.25 * gauge]);
  const shadow = lifted.map(([x, y]): [number, number] => [x + 0.25 * gauge, y + 0.3 * gauge]).slice(1, -1);
  for (const width of [0.3, 0.55]) brush.line(shadow, width * gauge, '#00000012');
  brush.line(lifted, 0.26 * gauge, '#5d4a33');
  brush.line(
    lifted.map(([x, y]) => [x - 0.03 * gauge, y - 0.04 * gauge]),
    0.1 * gauge,
    '#a08a63',
  );
  for (const [x, y] of cord) {
    const stud = (radius: number, offset: number): [number, number][] => [
      [x - offset, y - 0.3 * gauge - offset],
      [x - offset, y - 0.3 * gauge - offset + radius],
    ];
    brush.line(stud(0.2 * gauge, 0), 0.5 * gauge, '#5a4626');
    brush.line(stud(0.1 * gauge, 0.06 * gauge), 0.2 * gauge, '#c2a668');
  }
}

export function drawScroll(brush: Brush, layout: Layout, scroll: Scroll, silk: Silk) {
  const { board, gauge, rods } = layout;
  const way = scroll.kind === 'hanging' ? [0, 1] : [1, 0];
  brush.shade(HANG, board, { board: boxOf(board), way, gauge });
  drawCord(brush, layout);
  for (const { role, rect } of rods) {
    if (role !== 'knob')
      drawSilk(brush, layout, silk, silk.mat.mount === 'one-colour' ? 'surround' : 'head', rect, way);
    else if (scroll.knobs) drawKnob(brush, rect, scroll.knobs, rect.x < board.x ? -1 : 1);
  }
}
