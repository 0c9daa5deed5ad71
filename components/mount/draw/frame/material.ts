import { rgbOf } from '../../../../store/model/mount/color';
import type { Material, Profile } from '../../../../store/model/mount/frames';
import type { Pixels } from '../kit';

/** Wood, lacquer, metal and porcelain, along a rail. */
export const MATERIAL = `
uniform shader profileTexture;
uniform float profileSamples;
uniform float3 lightTone;
uniform float3 darkTone;
uniform float rings;
uniform float feather;
uniform float pores;
uniform float gloss;
uniform float metal;
uniform float nodes;

// Each rail is sawn from its own place in a log, at a slight slant, so its face cuts the rings in long arches.
float3 grainOf(float along, float across, float rail) {
  float3 cut = random(float2(rail * 17.0, 5.0));
  float2 q = float2(along, across) + 60.0 * cut.xy;
  float3 wander = noise(q * float2(0.045, 0.35));
  float3 streak = noise(q * float2(0.09, 4.5) + wander.gb);
  float3 pore = noise(q * float2(1.5, 32.0)) * seen(22.0);
  float figure = 0.45 + 0.5 * wander.r + (0.15 + 0.5 * pores) * streak.r * seen(4.0);
  if (rings > 0.0) {
    float zigzag = feather * (0.09 * noise(q * float2(0.7, 9.0)).r + 0.16 * noise(q * float2(0.35, 2.6)).g);
    float2 fromPith = float2(across - 0.3 - 2.0 * cut.z + 0.9 * wander.g, 1.6 + 1.3 * sin(along * 0.04 + cut.x * 6.3) + 0.7 * wander.b);
    float age = (length(fromPith) + zigzag + 0.07 * streak.g) * rings;
    float ring = fract(age + 0.7 * sin(age * 0.83));
    float late = smoothstep(0.25, 0.85, ring) * smoothstep(1.0, 0.86, ring);
    figure += (0.42 + 0.4 * feather) * (late - 0.38) * seen(rings * 0.9) * (1.0 + streak.b);
    figure += pores * smoothstep(0.12, 0.4, pore.r) * (0.75 - 0.5 * late);
  } else {
    figure += 0.9 * pores * pore.r;
  }
  return mix(lightTone, darkTone, clamp(figure, -0.2, 1.25)) * (0.94 + 0.12 * cut.y);
}

// The room as a polished surface sees it: a tall window at the upper left, and dim walls.
float reflection(float3 normal, float polish) {
  float facing = max(0.0, dot(normal, normalize(LIGHT + float3(0.0, 0.0, 1.0))));
  float window = mix(pow(facing, 18.0), smoothstep(0.945, 0.968, facing), polish * polish);
  return (0.4 + 0.22 * polish) * window + 0.3 * pow(1.0 - normal.z, 2.0) + 0.05 * pow(facing, 5.0);
}

// "share" runs across the profile in the direction "way".
float3 finish(float3 colour, float along, float share, float2 way, float rail, float shine) {
  float3 profile = profileTexture.eval(float2(share * profileSamples, 0.5)).rgb;
  float2 tilt = (profile.r * 2.0 - 1.0) * way;
  if (nodes > 0.0) {
    float place = along / nodes + rail * 0.37;
    float toNode = (fract(place + 0.12 * sin(place * 2.4)) - 0.5) * nodes + 0.25 * share * (1.0 - share);
    float hair = max(0.05, pixel);
    tilt += abs(way.yx) * 1.3 * toNode * exp(-toNode * toNode * 5.0);
    colour *= (1.0 - 0.2 * exp(-abs(toNode) * 0.9)) * (1.0 - (0.03 / hair) * saturate(1.5 - abs(toNode) / hair));
  }
  float3 normal = normalize(float3(tilt, sqrt(max(0.02, 1.0 - dot(tilt, tilt)))));
  float lit = max(0.0, dot(normal, LIGHT));
  float sheen = reflection(normal, gloss * (1.0 - 0.5 * shine)) * (1.0 + 0.9 * noise(float2(along * 0.035, rail * 9.0)).r);
  float3 matte = colour * (0.44 + 0.78 * lit) + gloss * sheen * float3(0.8, 0.78, 0.75) * (1.0 - colour);
  return mix(matte, colour * (0.22 + 0.68 * lit + 1.0 * sheen) + 0.08 * sheen, shine) * profile.g;
}`;

export const materialUniforms = ({
  light,
  dark,
  rings,
  feather = 0,
  pores,
  gloss,
  metal = false,
  nodeCm = 0,
}: Material) => ({
  lightTone: rgbOf(light),
  darkTone: rgbOf(dark),
  rings,
  feather,
  pores,
  gloss,
  metal,
  nodes: nodeCm,
});

function heightAt(profile: Profile, share: number): number {
  const place = Math.min(1, Math.max(0, share));
  const next = Math.max(
    1,
    profile.findIndex(([at]) => at >= place - 1e-9),
  );
  const [[from, low], [to, high]] = [profile[next - 1]!, profile[next]!];
  return low + ((high - low) * (place - from)) / (to - from || 1);
}

/** About a sample to a pixel, so that a bead narrower than that is averaged and does not flicker. */
export const samplesFor = (pixels: number) => 2 ** Math.min(8, Math.max(2, Math.round(Math.log2(pixels))));

/** A profile as one row of pixels: the tilt of its surface in red, and in green the light that reaches its hollows. */
export function profilePixels(profile: Profile, samples: number): Pixels {
  const data = new Uint8Array(4 * samples).fill(255);
  const reach = Math.max(0.5 / samples, 0.012);
  for (let at = 0; at < samples; at++) {
    const share = (at + 0.5) / samples;
    const slope = (heightAt(profile, share + reach) - heightAt(profile, share - reach)) / (2 * reach);
    const sunk =
      (heightAt(profile, share - 0.07) + heightAt(profile, share + 0.07)) / 2 - heightAt(profile, share);
    data[4 * at] = 128 - (127 * slope) / Math.hypot(1, slope);
    data[4 * at + 1] = 255 * (1 - Math.min(0.55, 9 * Math.max(0, sunk)));
  }
  return { data, width: samples, height: 1 };
}
