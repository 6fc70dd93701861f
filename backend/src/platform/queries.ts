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

export function createQueries(connection: SqliteConnection): Queries {
  const statementCache = new Map<string, Statement>();

  function prepareStatement<Result>(sql: string): Statement<[object], Result> {
    let statement = statementCache.get(sql);
    if (!statement) {
      statement = connection.prepare(sql);
      statementCache.set(sql, statement);
    }
    return statement as Statement<[object], Result>;
  }

  return {
    getRow: <Row>(sql: string, parameters = {}) =>
      prepareStatement<Row>(sql).pluck(false).get(parameters),
    getRows: <Row>(sql: string, parameters = {}) =>
      prepareStatement<Row>(sql).pluck(false).all(parameters),
    getValue: <Value>(sql: string, parameters = {}) =>
      prepareStatement<Value>(sql).pluck().get(parameters),
    getValues: <Value>(sql: string, parameters = {}) =>
      prepareStatement<Value>(sql).pluck().all(parameters),
    execute: (sql, parameters = {}) => prepareStatement(sql).run(parameters).changes,
  };
}
