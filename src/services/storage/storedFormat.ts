import { z } from 'zod';

import { parseJson } from '../../domain/json';

/** Every stored value is `{ version, data }`. See docs/stored-data.md before changing a schema. */
export interface StoredFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
  maxBytes?: number;
}

type Decoded<Data> = { status: 'ready'; data: Data } | { status: 'damaged' | 'newer' };

/** Android writes a larger value, but cannot read back one of 2 MB. */
const MAX_READABLE_BYTES = 1_900_000;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown().optional() });

export class TooLargeError extends Error {}

export function decode<Data>(format: StoredFormat<Data>, text: string): Decoded<Data> {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope) return { status: 'damaged' };
  if (envelope.version > format.version) return { status: 'newer' };
  const parsed = format.schema.safeParse(envelope.data);
  return parsed.success ? { status: 'ready', data: parsed.data } : { status: 'damaged' };
}

/** Throws for anything that could not be read back. */
export function encode<Data>(format: StoredFormat<Data>, data: Data): string {
  const text = JSON.stringify({ version: format.version, data: format.schema.parse(data) });
  const bytes = new TextEncoder().encode(text).length;
  if (bytes > (format.maxBytes ?? MAX_READABLE_BYTES)) throw new TooLargeError(`${bytes} bytes`);
  return text;
}
