import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Corners, cornersFault } from '../../store/model/corners';
import { FOCAL_RANGE, MAX_UPLOAD_BYTES } from '../../store/model/photo';
import { messageOf, Refusal } from '../errors';
import { checkPhoto } from './photo';

export const UPLOAD_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, fieldSize: 2000 };
/** Room in a request for its fields and boundaries. */
const ENVELOPE_BYTES = 64 * 1024;

const tooLarge = () => new Refusal(413, 'too_large', `The image is over ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`);

export async function readUpload(
  request: FastifyRequest,
): Promise<{ image: Buffer; fields: Map<string, unknown> }> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + ENVELOPE_BYTES) throw tooLarge();
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts())
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
  } catch (error) {
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Refusal(400, 'bad_form', `Send a multipart form with one file, "image": ${messageOf(error)}.`);
  }
  const image = fields.get('image');
  if (!Buffer.isBuffer(image) || image.length === 0)
    throw new Refusal(400, 'no_image', 'There is no image. Send it as the file "image".');
  await checkPhoto(image);
  return { image, fields };
}

const CORNER_FAULTS = {
  malformed: 'corners must be JSON: four [x, y] pairs of fractions from 0 to 1.',
  crossed: 'The corners are crossed. Give them clockwise from the top left.',
  empty: 'The corners enclose nothing.',
};

export function parseCorners(value: unknown): Corners {
  let corners: Corners | undefined;
  try {
    corners = Corners.parse(typeof value === 'string' ? JSON.parse(value) : value);
  } catch {
    throw new Refusal(400, 'corners_malformed', CORNER_FAULTS.malformed);
  }
  const fault = cornersFault(corners);
  if (fault) throw new Refusal(400, `corners_${fault}`, CORNER_FAULTS[fault]);
  return corners;
}

export function parseFocal(value: unknown): number | undefined {
  // A camera writes 0 for a lens that it does not know.
  if (!value || Number(value) === 0) return undefined;
  const { data } = z.coerce.number().min(FOCAL_RANGE.min).max(FOCAL_RANGE.max).safeParse(value);
  if (!data)
    throw new Refusal(
      400,
      'bad_focal35',
      `focal35 must be a number from ${FOCAL_RANGE.min} to ${FOCAL_RANGE.max}.`,
    );
  return data;
}
