import { lumaOf } from '../../../../store/model/mount/color';
import { lookOf, paletteOf } from '../../../../store/model/mount/filters';
import type { Layout } from '../../../../store/model/mount/layout';
import type { Recipe } from '../../../../store/model/mount/recipe';
import { boxOf, type Brush } from '../brush';
import { sampler } from '../kit';
import { PAPERS } from './papers';
import { levelFor, type Work } from './work';

const SOURCE = `
uniform shader photoTexture;
uniform shader lightTexture;
uniform shader markedTexture;
uniform float2 size;
uniform float4 bounds;
uniform float2 photoScale;
uniform float2 lightScale;
uniform float negative;
uniform float extended;
uniform float3 groundColor;

float3 lightAt(float2 p) { return lightTexture.eval(p * lightScale).rgb; }

// 1 on the work, and 0 on the paper that extends it to fill a shaped window.
float onWork(float beyond) { return max(1.0 - extended, saturate(-beyond / max(pixel, 0.004 * min(size.x, size.y)))); }

float3 extension(float3 light, float beyond) {
  return mix(abs(negative - light * 0.985), groundColor, saturate(beyond / (0.2 * min(size.x, size.y))));
}`;

const UNCHANGED = `${SOURCE}
half4 main(float2 p) {
  float beyond = boxDistance(p, float4(0.0, 0.0, size));
  return half4(mix(extension(lightAt(p), beyond), photoTexture.eval(p * photoScale).rgb, onWork(beyond)), 1.0);
}`;

const LOOK = `${SOURCE}
uniform float3 paper;
uniform float3 inkColor;
uniform float relief;
uniform float gilt;
uniform float black;
uniform float toe;
uniform float depth;
uniform float keepSeals;
uniform float keepColour;
uniform float readsColour;
uniform float opaqueColour;
uniform float ornament;
uniform float strength;
`;

const SEPARATE = `
half4 main(float2 p) {
  float beyond = boxDistance(p, float4(0.0, 0.0, size));
  float3 light = lightAt(p);
  float3 photo = mix(extension(light, beyond), photoTexture.eval(p * photoScale).rgb, onWork(beyond));
  float3 seenInk = mix(light, abs(negative - photo), onWork(beyond));

  // What the work lets through of the light: its tone, judged in the channels where the ground is bright, and its colour.
  float tone = dot(seenInk, light) / max(dot(light, light), 1e-4);
  float3 through = tone + (seenInk - tone * light) / max(light, 0.55 * max(light.r, max(light.g, light.b)) + 1e-3);
  through = saturate(through / (1.0 - 0.5 * toe));

  // The toe is a soft knee, not a threshold: grain and creases fade out, and ink past it keeps its own density.
  float ink = max(0.0, 1.0 - tone) / (1.0 - black);
  float knee = toe + 0.12 * (1.0 - markedTexture.eval(p * lightScale).r);
  ink *= smoothstep(0.45 * knee, 1.5 * knee, 1.0 - tone);
  ink = min(ink, 1.0) * 0.97 + 0.03 * saturate((ink - 1.0) * 5.0);
  ink += depth * ink * (1.0 - ink) * (0.6 + 0.8 * ink);

  float most = max(through.r, max(through.g, through.b));
  float least = min(through.r, min(through.g, through.b));
  float red = smoothstep(0.3, 0.6, (through.r - max(through.g, through.b)) / max(most - least, 0.02));
  float colour = readsColour * smoothstep(0.03 + 0.3 * toe, 0.1 + 0.6 * toe, (most - least) * (1.0 + 0.5 * red) * smoothstep(0.1, 0.45, most));
  // A faint impression is a thin layer of the same paste, so it is given back the paste's warmth.
  through.r += red * 0.35 * (1.0 - through.r) * smoothstep(0.35, 0.7, most);
  float kept = colour * max(keepColour, keepSeals * red * smoothstep(0.22, 0.4, most - least));
  // On a dark ground a seal is read from the photograph itself.
  float3 excess = photo - groundColor;
  float stamp = negative * keepSeals * smoothstep(0.1, 0.24, excess.r - max(excess.g, excess.b)) * smoothstep(0.72, 0.55, photo.g / max(photo.r, 0.01));

  float3 bare = sheet(p, ink);
  // Coloured paper that keeps its colour also keeps what is printed on it, such as a couplet's gold roundels.
  float3 evened = photo * max(paper.r, max(paper.g, paper.b)) / max(light.r, max(light.g, light.b));
  bare = mix(bare, evened, ornament * smoothstep(0.04, 0.2, length(max(photo - light, 0.0))));
  float3 pigment = inkColor;
  if (gilt > 0.0) pigment *= 1.0 + 0.2 * noise(TURN * p * 0.35).r + 0.14 * noise(p * TURN * 3.0).g * seen(3.0) + 0.22 * noise(TURN * p * 21.0).b * seen(18.0);
  float3 laid = mix(bare, pigment, ink);
  // Seal paste is opaque, so it keeps its red on any paper, where a wash takes the paper's tone.
  float3 tinted = bare * least + (through - least) * (1.0 + opaqueColour * 0.6 * least) * mix(bare, float3(0.95), max(opaqueColour, 0.6 * red * step(0.4, bare.g)));
  laid = mix(mix(laid, tinted, kept), photo * 1.1, stamp);
  return half4(mix(photo, saturate(laid), strength), 1.0);
}`;

/** The filtered work, on paper that fills its window. */
export function drawSheet(brush: Brush, work: Work, { work: size, window }: Layout, recipe: Recipe) {
  const photo = levelFor(work.levels, size.width / brush.pixel);
  const { ground, light } = work;
  const children = [sampler(photo), sampler(work.lightImage), sampler(work.markedImage)];
  const source = {
    size: [size.width, size.height],
    bounds: boxOf(window.bounds),
    photoScale: [photo.width() / size.width, photo.height() / size.height],
    lightScale: [light.width / size.width, light.height / size.height],
    negative: ground.kind === 'dark',
    extended: window.shape !== 'rectangle',
    groundColor: ground.color,
  };
  const look = lookOf(recipe.filterId);
  if (!look) return brush.shade(UNCHANGED, window.bounds, source, { children });

  const { paper, ink } = paletteOf(look, ground);
  const uniforms = {
    ...source,
    paper,
    inkColor: ink,
    relief: look.relief,
    gilt: !!look.gilt,
    black: work.black,
    toe: Math.min(0.2, 0.05 + 0.9 * work.grain),
    depth: look.depth,
    keepSeals: look.colour === 'switch' ? recipe.keepSeals : look.colour !== 'none',
    keepColour: look.colour === 'all',
    readsColour: ground.kind === 'white' || ground.kind === 'tinted',
    opaqueColour: lumaOf(paper) < lumaOf(ink),
    ornament: look.ground === 'keep' && ground.kind === 'red',
    strength: recipe.filterStrength,
  };
  brush.shade(LOOK + PAPERS[look.texture] + SEPARATE, window.bounds, uniforms, { children });
}
