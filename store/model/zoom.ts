/** Content scaled about its centre, and that centre's offset from the viewport's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface ZoomLimits {
  viewport: { width: number; height: number };
  /** At scale 1. */
  content: { width: number; height: number };
  maxScale: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

function within(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(Math.max(value, low), high);
}

/** Moves the content, stopping where its edge meets the viewport's. */
export function panBy(
  { scale, x, y }: Zoom,
  dx: number,
  dy: number,
  { viewport, content }: ZoomLimits,
): Zoom {
  'worklet';
  const slackX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const slackY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { scale, x: within(x + dx, -slackX, slackX), y: within(y + dy, -slackY, slackY) };
}

/** Zooms about a point, given from the viewport's centre, which stays under the fingers. */
export function zoomAbout(zoom: Zoom, factor: number, x: number, y: number, limits: ZoomLimits): Zoom {
  'worklet';
  const scale = within(zoom.scale * factor, 1, Math.max(1, limits.maxScale));
  const pull = 1 - scale / zoom.scale;
  return panBy({ ...zoom, scale }, (x - zoom.x) * pull, (y - zoom.y) * pull, limits);
}

/** The part of the content that is in view: where it is on the screen, and as shares of the content. */
export function visiblePart(
  { scale, x, y }: Zoom,
  viewport: ZoomLimits['viewport'],
  content: ZoomLimits['content'],
) {
  const [width, height] = [content.width * scale, content.height * scale];
  const [left, top] = [x + (viewport.width - width) / 2, y + (viewport.height - height) / 2];
  const screen = {
    x: Math.max(0, left),
    y: Math.max(0, top),
    width: Math.min(width, viewport.width),
    height: Math.min(height, viewport.height),
  };
  return {
    screen,
    share: {
      x: (screen.x - left) / width,
      y: (screen.y - top) / height,
      width: screen.width / width,
      height: screen.height / height,
    },
  };
}
