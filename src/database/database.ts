export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs a script of one or more statements without parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One connection of an SQLite driver. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface Database extends SqlConnection {
  /** `task` must use its `transaction` argument: a call on the database waits for the commit. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Runs operations in call order, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.exec('BEGIN');
    try {
      const result = await task(connection);
      await connection.exec('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK rejects. `error` is the cause.
      await Promise.allSettled([connection.exec('ROLLBACK')]);
      throw error;
    }
  }

  return {
    exec: (script) => enqueue(() => connection.exec(script)),
    run: (statement, parameters) => enqueue(() => connection.run(statement, parameters)),
    all: (statement, parameters) => enqueue(() => connection.all(statement, parameters)),
    runTransaction: (task) => enqueue(() => runTransaction(task)),
    close: () => enqueue(() => connection.close()),
  };
}
