import { z } from 'zod';

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), total: z.int(), nextOffset: z.int().nullable() });

export interface List<Item> {
  items: Item[];
  total: number;
  nextOffset: number | null;
}

export const wholeList = <Item>(items: Item[]): List<Item> => ({
  items,
  total: items.length,
  nextOffset: null,
});

export const ErrorReply = z.object({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof ErrorReply>;
