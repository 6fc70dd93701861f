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
  /** Returns each row as an array of values. */
  statement: Statement<[object], unknown[]>;
  columnNames: string[];
}

function prepareQuery(connection: SqliteConnection, sql: string): PreparedQuery {
  const statement = connection.prepare<[object], unknown[]>(sql);
  if (!statement.reader) return { statement, columnNames: [] };
  return { statement: statement.raw(), columnNames: statement.columns().map(({ name }) => name) };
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
      const values = statement.get(parameters);
      return values && createRow<Row>(columnNames, values);
    },
    getRows<Row>(sql: string, parameters = {}) {
      const { statement, columnNames } = getQuery(sql);
      return statement.all(parameters).map((values) => createRow<Row>(columnNames, values));
    },
    getValue<Value>(sql: string, parameters = {}) {
      return getQuery(sql).statement.get(parameters)?.[0] as Value | undefined;
    },
    getValues<Value>(sql: string, parameters = {}) {
      const rows = getQuery(sql).statement.all(parameters);
      return rows.map((values) => values[0] as Value);
    },
    execute: (sql, parameters = {}) => getQuery(sql).statement.run(parameters).changes,
  };
}
