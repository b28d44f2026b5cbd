import { create, type AxiosAdapter } from 'axios';
import { z } from 'zod';

import { cellSchema, type Cell } from './cells';
import { isFullSize, TABLES, type FieldOf, type TableName } from './tables';

const MINISTRY_URL = 'https://data.gov.il/api/3/action/datastore_search';
const TIMEOUT_MS = 10_000;
/** Room for a full batch of plates with several recalls each. */
const ROW_LIMIT = 1000;
export const PLATES_PER_REQUEST = 100;

export type Row<Table extends TableName> = Partial<Record<FieldOf<Table>, Cell>>;
/**
 * Values are text, because the service rejects a number against a text column. A list is
 * "any of".
 */
type Filters<Table extends TableName> = Partial<Record<FieldOf<Table>, string | string[]>>;

/** Both calls reject on any failure, so that an outage is never taken for an empty answer. */
export interface Registry {
  search<Table extends TableName>(table: Table, filters: Filters<Table>): Promise<Row<Table>[]>;
  describe(table: TableName): Promise<{ rows: number; columns: string[] }>;
}

interface RegistryOptions {
  appVersion: string;
  url?: string;
  adapter?: AxiosAdapter;
}

const recordsSchema = z.object({ records: z.array(z.record(z.string(), cellSchema)) });
const descriptionSchema = z.object({
  total: z.number(),
  fields: z.array(z.object({ id: z.string() })).default([]),
});
const replySchema = z.object({ success: z.literal(true), result: z.unknown() });

export function createRegistry({ appVersion, url, adapter }: RegistryOptions): Registry {
  const http = create({
    adapter,
    headers: {
      'User-Agent': `Betokef/${appVersion} datagov-external-client`,
      // Android would otherwise answer a refresh from its own HTTP cache.
      'Cache-Control': 'no-cache',
    },
  });

  async function request(table: TableName, query: Record<string, string>): Promise<unknown> {
    // The timeout of iOS restarts whenever a byte arrives, so the limit is kept here.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const params = new URLSearchParams({ resource_id: TABLES[table].id, ...query });
      const { data } = await http.get<unknown>(url || MINISTRY_URL, {
        params,
        signal: timeout.signal,
      });
      const reply = replySchema.safeParse(data);
      if (!reply.success) throw new Error('The reply is not a datastore result');
      return reply.data.result;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async search<Table extends TableName>(table: Table, filters: Filters<Table>) {
      const columns = Object.entries(TABLES[table].columns) as [FieldOf<Table>, string][];
      const byColumn = Object.fromEntries(
        columns.map(([field, column]) => [column, filters[field]]),
      );
      const result = await request(table, {
        filters: JSON.stringify(byColumn),
        limit: String(ROW_LIMIT),
      });
      const toRow = (record: Record<string, Cell>) =>
        Object.fromEntries(columns.map(([field, column]) => [field, record[column]])) as Row<Table>;
      return recordsSchema.parse(result).records.map(toRow);
    },

    async describe(table) {
      const { total, fields } = descriptionSchema.parse(await request(table, { limit: '0' }));
      return { rows: total, columns: fields.map(({ id }) => id) };
    },
  };
}

/**
 * The ministry empties and refills its tables every night while still answering with success.
 * An empty answer may become a statement only after this check has passed.
 */
export async function requireFullTable(registry: Registry, table: TableName): Promise<void> {
  const { rows } = await registry.describe(table);
  if (!isFullSize(table, rows)) throw new Error(`The ${table} table holds only ${rows} rows`);
}

/** False also when the size cannot be read. */
export function isTableFull(registry: Registry, table: TableName): Promise<boolean> {
  return requireFullTable(registry, table).then(
    () => true,
    () => false,
  );
}
