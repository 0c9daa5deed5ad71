/** sRGB channels from 0 to 1. */
export type Rgb = [number, number, number];

export const rgbOf = (hex: string): Rgb =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255) as Rgb;

export const hexOf = (rgb: Rgb): string =>
  `#${rgb
    .map((channel) =>
      Math.round(channel * 255)
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;

export const lumaOf = ([red, green, blue]: Rgb): number => 0.3 * red + 0.59 * green + 0.11 * blue;

export const scaled = (rgb: Rgb, factor: number): Rgb =>
  rgb.map((channel) => Math.min(1, channel * factor)) as Rgb;

export const saturationOf = (rgb: Rgb): number => 1 - Math.min(...rgb) / Math.max(...rgb, 1e-6);

export const distanceOf = (a: Rgb, b: Rgb): number => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

/** Hue in degrees, and saturation and value from 0 to 1. */
export type Hsv = [number, number, number];

export function hsvOf(rgb: Rgb): Hsv {
  const [red, green, blue] = rgb;
  const value = Math.max(...rgb);
  const chroma = value - Math.min(...rgb) || 1;
  const sixths =
    value === red
      ? (green - blue) / chroma
      : value === green
        ? 2 + (blue - red) / chroma
        : 4 + (red - green) / chroma;
  return [(60 * sixths + 360) % 360, value > 0 ? saturationOf(rgb) : 0, value];
}

export const rgbFromHsv = ([hue, saturation, value]: Hsv): Rgb =>
  [5, 3, 1].map((turn) => {
    const place = (turn + hue / 60) % 6;
    return value * (1 - saturation * Math.max(0, Math.min(place, 4 - place, 1)));
  }) as Rgb;
