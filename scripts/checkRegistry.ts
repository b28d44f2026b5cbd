import { liveRegistry } from './liveRegistry';
import { isFullSize, TABLE_NAMES, TABLES, type TableName } from '../src/api/tables';

async function checkTable(table: TableName): Promise<{ ok: boolean; finding: string }> {
  try {
    const { rows, columns } = await liveRegistry.describe(table);
    const isFull = isFullSize(table, rows);
    const missing = Object.values(TABLES[table].columns).filter(
      (column) => !columns.includes(column),
    );
    const size = `${isFull ? 'full' : 'NOT full'} (${rows} rows, usually ${TABLES[table].usualRows})`;
    const shape = missing.length === 0 ? 'has every column' : `lacks ${missing.join(', ')}`;
    return { ok: isFull && missing.length === 0, finding: `answers, ${size}, ${shape}` };
  } catch (error) {
    return { ok: false, finding: `does not answer (${String(error)})` };
  }
}

async function checkRegistry() {
  const results = await Promise.all(
    TABLE_NAMES.map(async (table) => ({ table, ...(await checkTable(table)) })),
  );
  for (const { table, ok, finding } of results) {
    console.log(`${ok ? 'ok  ' : 'FAIL'} ${table.padEnd(16)} ${finding}`);
  }
  if (results.some(({ ok }) => !ok)) process.exitCode = 1;
}

void checkRegistry();
