import * as z from 'zod';
import { limits } from '../rules/limits';
import { wholeNumber } from './fields';

export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

export const pageRequest = z.object({
  cursor: z.string().max(2_000).optional(),
  limit: z.coerce.number<number | string>().pipe(wholeNumber(1, limits.pageSize.max)).optional(),
});
export type PageRequest = z.infer<typeof pageRequest>;

export function pageOf<Row>(row: z.ZodType<Row>): z.ZodType<Page<Row>> {
  return z.object({ items: z.array(row), nextCursor: z.string().nullable() });
}

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false');
