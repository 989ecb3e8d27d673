import { Database as WasmDatabase } from 'node-sqlite3-wasm';

import { createDatabase, type Database, type SqlValue } from '@/database/database';

/** Opens a real SQLite file in Node, behind the interface that expo-sqlite has on a phone. */
export async function openNodeDatabase(filePath: string): Promise<Database> {
  const sqlite = new WasmDatabase(filePath);
  // expo-sqlite starts with foreign keys off; this driver starts with them on.
  sqlite.exec('PRAGMA foreign_keys = OFF');
  return createDatabase({
    exec: async (script) => sqlite.exec(script),
    run: async (statement, parameters) => {
      sqlite.run(statement, parameters);
    },
    all: async <Row>(statement: string, parameters?: SqlValue[]) =>
      sqlite.all(statement, parameters) as Row[],
    close: async () => sqlite.close(),
  });
}
