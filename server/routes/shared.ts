import { z } from 'zod';
import { ErrorReply } from '../../store/model/api';

export const IMMUTABLE = 'public, max-age=31536000, immutable';

export const replies = <Reply extends z.ZodType>(reply: Reply) => ({ 200: reply, '4xx': ErrorReply });

/** `?script=&offset=` means the same as leaving them out. */
export const blankable = <Field extends z.ZodType>(field: Field) =>
  z.preprocess((value) => (value === '' ? undefined : value), field);

export const ById = z.object({ id: z.string() });
