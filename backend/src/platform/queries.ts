import type { Database as SqliteConnection, Statement } from "better-sqlite3";

/** The stored form of `Model`: booleans are 0 or 1, and `*At` timestamps are epoch milliseconds. */
export type StoredRow<Model> = {
  [Field in keyof Model]: Field extends `${string}At` ? number : StoredValue<Model[Field]>;
};
type StoredValue<Value> = Value extends boolean ? number : Value;

/** `parameters` binds the statement's `@name` placeholders; other properties are ignored. */
export interface Queries {
  getRow<Row>(sql: string, parameters?: object): Row | undefined;
  getRows<Row>(sql: string, parameters?: object): Row[];
  /** Returns the first column of the first row. */
  getValue<Value>(sql: string, parameters?: object): Value | undefined;
  /** Returns the first column of every row. */
  getValues<Value>(sql: string, parameters?: object): Value[];
  /** Returns the number of changed rows. */
  execute(sql: string, parameters?: object): number;
}

interface PreparedQuery {
  statement: Statement<[object]>;
  columnNames: string[];
}

function prepareQuery(connection: SqliteConnection, sql: string): PreparedQuery {
  const statement = connection.prepare<[object]>(sql);
  const columns = statement.reader ? statement.columns() : [];
  return { statement, columnNames: columns.map(({ name }) => name) };
}

// Building the object here takes less than half the time that better-sqlite3 needs for it.
function createRow<Row>(columnNames: string[], values: unknown[]): Row {
  const row: Record<string, unknown> = {};
  columnNames.forEach((name, index) => {
    row[name] = values[index];
  });
  return row as Row;
}

export function createQueries(connection: SqliteConnection): Queries {
  const queryCache = new Map<string, PreparedQuery>();

  function getQuery(sql: string): PreparedQuery {
    let query = queryCache.get(sql);
    if (!query) {
      query = prepareQuery(connection, sql);
      queryCache.set(sql, query);
    }
    return query;
  }

  return {
    getRow<Row>(sql: string, parameters = {}) {
      const { statement, columnNames } = getQuery(sql);
      const values = statement.raw().get(parameters) as unknown[] | undefined;
      return values && createRow<Row>(columnNames, values);
    },
    getRows<Row>(sql: string, parameters = {}) {
      const { statement, columnNames } = getQuery(sql);
      const rows = statement.raw().all(parameters) as unknown[][];
      return rows.map((values) => createRow<Row>(columnNames, values));
    },
    getValue<Value>(sql: string, parameters = {}) {
      return getQuery(sql).statement.pluck().get(parameters) as Value | undefined;
    },
    getValues<Value>(sql: string, parameters = {}) {
      return getQuery(sql).statement.pluck().all(parameters) as Value[];
    },
    execute: (sql, parameters = {}) => getQuery(sql).statement.run(parameters).changes,
  };
}
