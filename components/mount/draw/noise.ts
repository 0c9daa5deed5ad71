import type { Pixels } from './kit';

const SIDE = 256;

/** Three channels of white noise, the same on every device. Reading it costs less than hashing, and needs no high precision. */
export function noisePixels(): Pixels {
  const words = new Uint32Array(SIDE * SIDE);
  let state = 0x2545f491;
  for (let at = 0; at < words.length; at++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    words[at] = (Math.imul(state, 0x9e3779b1) >>> 8) | 0xff000000;
  }
  return { data: new Uint8Array(words.buffer), width: SIDE, height: SIDE };
}

/** What every shader starts with. Positions are in centimetres. */
export const PRELUDE = `
uniform shader noiseTexture;
uniform float pixel;
uniform float2 seed;

// Towards the one light, at the upper left.
const float3 LIGHT = float3(-0.42, -0.56, 0.714);
const float2x2 TURN = float2x2(0.8, 0.6, -0.6, 0.8);

// Three random numbers for a whole-numbered cell.
float3 random(float2 cell) { return noiseTexture.eval(cell + seed + 0.5).rgb; }

// Three smooth noises from -0.5 to 0.5.
float3 noise(float2 p) {
  float2 f = fract(p);
  return noiseTexture.eval(floor(p) + f * f * (3.0 - 2.0 * f) + seed + 0.5).rgb - 0.5;
}

// Fades a detail of this many to a centimetre as it nears the size of a pixel, so nothing shimmers.
float seen(float frequency) { return saturate(1.6 - 2.0 * frequency * pixel); }

// How much of a pixel lies where the distance is below zero.
float inside(float distance) { return saturate(0.5 - distance / pixel); }

float boxDistance(float2 p, float4 box) {
  float2 q = abs(p - box.xy - 0.5 * box.zw) - 0.5 * box.zw;
  return max(q.x, q.y);
}

// Woven cloth, as a change in lightness: the crossings of its threads, and the streaks of thick and thin ones.
float weave(float2 p, float threads) {
  float3 weft = noise(float2(p.x * 1.1, p.y * threads * 1.1));
  float3 warp = noise(float2(p.x * threads * 1.1, p.y * 1.6) + 71.0);
  float bars = noise(float2(p.x * 0.12, p.y * threads * 0.17) + 33.0).r;
  float2 phase = 6.2832 * threads * p + 2.0 * float2(warp.g, weft.g);
  return 0.45 * sin(phase.x) * sin(phase.y) * seen(threads * 1.9)
    + (0.85 * weft.r + 0.55 * warp.r) * seen(threads * 0.6) + 0.22 * bars * seen(threads * 0.17);
}
`;
