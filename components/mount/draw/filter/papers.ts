import type { PaperTexture } from '../../../../store/model/mount/filters';

const FIBRES = `
// One long, bent fibre in each cell.
float fibre(float2 p, float size) {
  float2 cell = floor(p / size);
  float3 r = random(cell);
  float2 way = normalize(r.xy - 0.501);
  float2 q = (fract(p / size) - 0.5) * size;
  float along = dot(q, way) / size;
  float off = q.x * way.y - q.y * way.x + size * ((r.z - 0.5) * (0.4 - 1.6 * along * along) + 0.015 * sin(along * 17.0 + r.x * 9.0));
  float width = max(0.009, 0.7 * pixel);
  return saturate(1.0 - abs(off) / width) * (0.009 / width) * saturate(1.0 - 5.5 * along * along) * (fract(r.z * 7.0) - 0.35);
}

// Hand-laid paper: cloudy pulp, the fine lines of the bamboo screen, tooth and fibres.
float pulp(float2 p) {
  float3 cloud = noise(TURN * p * 1.3);
  float tooth = noise(p * TURN * 5.5).r * seen(5.5) + noise(TURN * p * 24.0).g * seen(24.0);
  float laid = sin(p.y * 52.0 + cloud.g * 2.0) * seen(17.0);
  return 0.008 * cloud.r + 0.016 * tooth + 0.0025 * laid - 0.17 * (fibre(p, 2.3) + fibre(TURN * p + 40.0, 1.5));
}`;

const GOLD = `
// A torn scrap of leaf in some cells: the meeting of four straight edges, with a ragged rim.
float4 leaf(float2 p, float size, float share, float3 rag) {
  float2 cell = floor(p / size);
  float3 r = random(cell);
  float3 s = random(cell + 97.0);
  float radius = size * (0.03 + 0.13 * r.z * r.z);
  float2 q = (fract(p / size) - 0.5 - 0.42 * (r.xy - 0.5)) * size + rag.xy * min(radius, 0.09);
  float2 way = normalize(s.xy - 0.501);
  q = float2(dot(q, way), q.x * way.y - q.y * way.x);
  float edge = max(max(q.x + (r.x - 0.5) * q.y, 0.5 * q.y * s.x - 0.8 * q.x), max(1.5 * q.y - 0.4 * q.x, -q.y * (0.9 + r.y) + 0.5 * q.x));
  float3 gold = mix(float3(0.72, 0.56, 0.25), float3(0.93, 0.8, 0.48), saturate(0.15 + 0.7 * s.y + 0.6 * rag.z));
  return float4(gold, inside(edge - radius) * saturate(2.0 * radius / pixel) * step(s.z, share));
}`;

/**
 * Each gives `float3 sheet(float2 p, inout float ink)`: the bare paper at a place. It may also thin the ink there, as
 * a weave or a stone does.
 */
export const PAPERS: Record<PaperTexture, string> = {
  plain: `float3 sheet(float2 p, inout float ink) { return paper * (1.0 + 0.012 * relief * noise(TURN * p * 9.0).r * seen(9.0)); }`,

  fibres: `${FIBRES}
    float3 sheet(float2 p, inout float ink) { return paper * (1.0 + relief * pulp(p)); }`,

  aged: `${FIBRES}
    float3 sheet(float2 p, inout float ink) {
      float span = sqrt(size.x * size.y);
      float3 broad = noise(TURN * p * 3.0 / span);
      float3 fine = noise(p * TURN * 11.0 / span + 2.0 * broad.gb);
      float3 spot = noise(TURN * p * 0.9 + fine.gb);
      float edge = exp(-max(0.0, -boxDistance(p, bounds)) / (span * (0.055 + 0.04 * broad.b)));
      float foxing = smoothstep(0.52, 0.8, spot.r + spot.g * 0.6 + 0.4 * broad.g);
      float tea = 0.07 * broad.r + 0.035 * fine.r + 0.012 * spot.b + 0.12 * edge + 0.06 * foxing;
      return paper * (1.0 - relief * tea * float3(0.7, 0.95, 1.45)) * (1.0 + 1.5 * pulp(p));
    }`,

  'gold-leaf': `${FIBRES}${GOLD}
    float3 sheet(float2 p, inout float ink) {
      float3 rag = noise(TURN * p * 11.0) * seen(9.0);
      float4 large = leaf(TURN * p, 3.1, 0.62, rag);
      float4 small = leaf(p * TURN + 19.0, 1.05, 0.4, rag);
      float3 laid = paper * (1.0 + 0.02 * rag.z - 0.1 * fibre(p, 2.3));
      return mix(mix(laid, small.rgb, 0.85 * relief * small.a), large.rgb, 0.92 * relief * large.a);
    }`,

  silk: `float3 sheet(float2 p, inout float ink) {
      float cloth = relief * weave(p, 14.0);
      ink *= 0.975 - 0.05 * cloth;
      return paper * (1.0 + 0.07 * cloth + 0.035 * noise(TURN * p * 0.09).r);
    }`,

  // The dabber leaves soft overlapping patches, and misses the stone's pits, which stay the colour of the strokes.
  stone: `float3 sheet(float2 p, inout float ink) {
      float3 patch = noise(TURN * p * 0.22);
      float3 dab = noise(p * TURN * 0.9 + patch.gb);
      float3 grit = noise(TURN * p * 4.3 + dab.gb);
      float3 dust = noise(p * TURN * 15.0) * seen(13.0);
      float pits = smoothstep(0.6, 0.8, grit.r + 0.45 * dust.r + 0.55 * dab.g + 0.4 * patch.g) * saturate(2.0 * seen(4.3));
      float thin = 0.05 + 0.045 * patch.r + 0.05 * dab.r + 0.06 * grit.g * seen(4.3) + 0.15 * dust.g;
      ink = saturate(ink + (grit.b + dust.b) * 1.6 * ink * (1.0 - ink)) * (0.985 + 0.03 * dust.b);
      return mix(paper, inkColor, saturate(relief * thin + 0.7 * pits));
    }`,
};
