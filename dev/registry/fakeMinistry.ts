import { COLUMNS, type Columns } from './columns';
import { TABLE_NAMES, TABLES, type TableName } from '../../src/api/tables';

export type Cells = Record<string, string | number | null>;
export type TableRow = [TableName, Cells];
type Filters = Record<string, unknown>;

export interface Reply {
  status: number;
  contentType: string;
  body: string;
}

/** The ways in which the real service is known to fail. */
type Fault =
  'serverError' | 'htmlNotFound' | 'forbidden' | 'htmlWithOk' | 'emptied' | 'halfFull' | 'hang';

const HTML_STATUS: Partial<Record<Fault, number>> = {
  serverError: 500,
  htmlNotFound: 404,
  forbidden: 403,
  htmlWithOk: 200,
};
const SHARE_LOADED: Partial<Record<Fault, number>> = { emptied: 0, halfFull: 0.49 };

/**
 * Answers `datastore_search` as data.gov.il does. The dev entry and the test server both
 * use it.
 */
export class FakeMinistry {
  delayMs = 0;
  faults: Partial<Record<TableName | 'all', Fault>> = {};
  /** Tables that fail only when asked about one number. */
  failingByPlate: Record<string, TableName> = {};
  readonly requests: { table: TableName; filters: Filters | null }[] = [];
  private readonly rows = new Map<TableName, Cells[]>(TABLE_NAMES.map((table) => [table, []]));

  constructor(rows: TableRow[] = []) {
    this.add(rows);
  }

  add(rows: TableRow[]): void {
    for (const [table, cells] of rows) {
      const stored = this.rowsOf(table);
      stored.push({ _id: stored.length + 1, ...blankRow(COLUMNS[table]), ...cells });
    }
  }

  /** Puts these rows in place of all others. */
  replace(rows: TableRow[]): void {
    for (const table of TABLE_NAMES) this.rows.set(table, []);
    this.add(rows);
  }

  async answer(query: URLSearchParams): Promise<Reply> {
    const table = TABLE_NAMES.find((name) => TABLES[name].id === query.get('resource_id'));
    if (!table) return html(404);
    const filters: Filters | null = JSON.parse(query.get('filters') ?? 'null');
    this.requests.push({ table, filters });

    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    const fault = this.faultFor(table, filters);
    if (fault === 'hang') return new Promise(() => {});
    if (fault && HTML_STATUS[fault]) return html(HTML_STATUS[fault]);
    if (filters && !areValid(filters, COLUMNS[table])) return html(404);

    const share = (fault && SHARE_LOADED[fault]) ?? 1;
    const loadedRows = share === 1 ? this.rowsOf(table) : [];
    const found = loadedRows.filter(matcher(filters ?? {}, COLUMNS[table]));
    return json({
      fields: Object.entries(COLUMNS[table]).map(([id, type]) => ({ id, type })),
      records: found.slice(0, Number(query.get('limit') ?? 100)),
      total: filters ? found.length : Math.floor(TABLES[table].usualRows * share),
    });
  }

  private rowsOf(table: TableName): Cells[] {
    return this.rows.get(table) ?? [];
  }

  private faultFor(table: TableName, filters: Filters | null): Fault | undefined {
    const values = Object.values(filters ?? {}).flat();
    if (values.some((value) => this.failingByPlate[String(value)] === table)) return 'serverError';
    return this.faults[table] ?? this.faults.all;
  }
}

function blankRow(columns: Columns): Cells {
  return Object.fromEntries(
    Object.entries(columns).map(([name, type]) => [name, type === 'text' ? '' : null]),
  );
}

function areValid(filters: Filters, columns: Columns): boolean {
  return Object.entries(filters).every(([column, filter]) => {
    const values = [filter].flat();
    const suitsColumn = (value: unknown) =>
      columns[column] === 'text' ? typeof value === 'string' : /^\d+$/.test(String(value));
    return column in columns && values.length > 0 && values.every(suitsColumn);
  });
}

function matcher(filters: Filters, columns: Columns) {
  const conditions = Object.entries(filters).map(([column, filter]) => {
    const values = [filter]
      .flat()
      .map((value) => String(columns[column] === 'text' ? value : Number(value)));
    return { column, values: new Set(values) };
  });
  return (row: Cells) => conditions.every(({ column, values }) => values.has(String(row[column])));
}

function html(status: number): Reply {
  return { status, contentType: 'text/html', body: '<!DOCTYPE html><title>Error</title>' };
}

function json(result: object): Reply {
  return {
    status: 200,
    contentType: 'application/json',
    body: JSON.stringify({ success: true, result }),
  };
}
