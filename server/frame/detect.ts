import { cornersFault, type Corners, type Detection } from '../../store/model/corners';
import { wholeSheet } from './flood';
import { sidesOf, type Quad } from './geometry';
import { judge } from './judge';
import { edgesOf, linesOf } from './lines';
import { loadOpenCv, transformed } from './opencv';
import { outlinesOf } from './outlines';
import { decodePhoto } from './photo';
import { refined } from './refine';

const SEARCH_SIDE = 440;
const REFINE_SIDE = 1500;
/** Below this score no outline is offered: a wrong one misleads more than none. */
const DOUBTFUL = 1.15;
const UNSURE: Detection = { corners: null, confidence: 0 };

/** Starts a clockwise outline at the side that runs most nearly to the right. */
function fromTopLeft(quad: Quad): Quad {
  const slants = sidesOf(quad).map(([from, to]) => Math.abs(Math.atan2(to[1] - from[1], to[0] - from[0])));
  const top = slants.indexOf(Math.min(...slants));
  return [...quad.slice(top), ...quad.slice(0, top)] as Quad;
}

/** The best outline in a photograph, however doubtful. */
async function bestOutline(bytes: Uint8Array): Promise<Detection> {
  const [cv, photo] = await Promise.all([loadOpenCv(), decodePhoto(bytes, REFINE_SIDE)]);
  const scale = Math.max(photo.width, photo.height) / SEARCH_SIDE;
  if (Math.min(photo.width, photo.height) < Math.max(16, 32 * scale)) return UNSURE;
  const lab = transformed(cv, photo, (source, target) => {
    cv.resize(
      source,
      target,
      new cv.Size(Math.round(photo.width / scale), Math.round(photo.height / scale)),
      0,
      0,
      cv.INTER_AREA,
    );
    // The median keeps edges, and takes out print, ruled lines and the grain of felt.
    cv.medianBlur(target, source, 5);
    cv.cvtColor(source, target, cv.COLOR_RGB2Lab);
  });
  const edges = edgesOf(lab);
  const [best] = outlinesOf(edges, linesOf(edges))
    .map((outline) => ({ quad: outline.quad, score: judge(lab, outline) }))
    .sort((a, b) => b.score - a.score);
  if (!best) return UNSURE;

  const whole = wholeSheet(cv, lab, best.quad);
  const bent = Array.isArray(whole) ? whole : null;
  const score = best.score + (bent ? 0.1 : whole ? -0.3 : 0);
  const rough = (bent ?? best.quad).map(([x, y]) => [
    ((x + 0.5) * photo.width) / lab.width - 0.5,
    ((y + 0.5) * photo.height) / lab.height - 0.5,
  ]) as Quad;
  const fraction = (value: number, of: number) =>
    Math.min(1, Math.max(0, Number(((value + 0.5) / of).toFixed(5))));
  const corners = fromTopLeft(bent ? rough : refined(photo, rough, Math.ceil(3 * scale) + 1)).map(
    ([x, y]) => [fraction(x, photo.width), fraction(y, photo.height)],
  ) as Corners;
  return cornersFault(corners)
    ? UNSURE
    : { corners, confidence: 1 / (1 + Math.exp(-10 * (score - DOUBTFUL))) };
}

export async function detect(bytes: Uint8Array): Promise<Detection> {
  const { corners, confidence } = await bestOutline(bytes);
  return { corners: confidence >= 0.5 ? corners : null, confidence };
}
