import { z } from 'zod';

import { isoDateSchema, type IsoDate, type PartialDate } from '../domain/calendar';
import { tidyText } from '../domain/typedText';

/**
 * Columns change type without notice. An odd cell costs that value only: each reader gives
 * null.
 */
export const cellSchema = z.union([z.string(), z.number(), z.null()]).catch(null);
export type Cell = z.infer<typeof cellSchema> | undefined;

const YEAR = /^(19|20)\d\d$/;

export function readText(cell: Cell): string | null {
  const text = tidyText(String(cell ?? ''));
  return text === '' || text.startsWith('לא ידוע') ? null : text;
}

function readNumber(cell: Cell): number | null {
  const text = readText(cell) ?? '';
  return /^\d{1,12}(\.\d+)?$/.test(text) ? Number(text) : null;
}

/** A whole amount. The ministry writes 0 where it has no figure. */
export function readAmount(cell: Cell): number | null {
  return Math.round(readNumber(cell) ?? 0) || null;
}

/** A plate or a code, less any zero padding. */
export function readCode(cell: Cell): string | null {
  return readNumber(cell)?.toString() ?? null;
}

export function readFlag(cell: Cell): boolean | null {
  const number = readNumber(cell);
  return number === null ? null : number !== 0;
}

export function readYear(cell: Cell): number | null {
  const year = readNumber(cell);
  return YEAR.test(String(year)) ? year : null;
}

export function readDate(cell: Cell): IsoDate | null {
  const [date = ''] = (readText(cell) ?? '').split(/[ T]/);
  return YEAR.test(date.slice(0, 4)) && isoDateSchema.safeParse(date).success ? date : null;
}

/** From `201603` or `2016-3`. */
export function readMonth(cell: Cell): PartialDate | null {
  const [, year, month = ''] = /^(\d{4})-?(\d\d?)$/.exec(readText(cell) ?? '') ?? [];
  return readDate(`${year}-${month.padStart(2, '0')}-01`)?.slice(0, 7) ?? null;
}

export function readPartialDate(cell: Cell): PartialDate | null {
  return readDate(cell) ?? readMonth(cell) ?? readYear(cell)?.toString() ?? null;
}
