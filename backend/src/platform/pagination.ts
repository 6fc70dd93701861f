import type { Page } from "@overfence/contract";
import { number, object, string, type InferType, type Schema } from "yup";
import { HttpError } from "./httpError";
import type { Queries } from "./queries";

export const PAGE_SIZE = 30;

const positionSchema = object({ sortKey: number().required(), id: string().defined() });
export type RowPosition = InferType<typeof positionSchema>;

const START_POSITION: RowPosition = { sortKey: Number.MAX_SAFE_INTEGER, id: "" };

export function encodeCursor(position: object): string {
  return Buffer.from(JSON.stringify(position)).toString("base64url");
}

export function decodeCursor<S extends Schema>(schema: S, cursor: string): InferType<S> {
  try {
    return schema.validateSync(JSON.parse(Buffer.from(cursor, "base64url").toString()), {
      stripUnknown: true,
    });
  } catch {
    throw new HttpError(
      400,
      "invalid_cursor",
      "This list is out of date. Refresh it and try again.",
    );
  }
}

/** `rows` holds up to `pageSize + 1` rows; the extra one shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  getCursor: (row: Row) => string,
  pageSize = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > pageSize ? getCursor(lastItem) : null };
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}

/** Paginates `sql` in descending order of its numeric `sortKey` column and its text `id` column. */
export function selectPage<Row extends RowPosition = RowPosition>(
  queries: Queries,
  sql: string,
  parameters: object,
  cursor: string | undefined,
): Page<Row> {
  const position = cursor ? decodeCursor(positionSchema, cursor) : START_POSITION;
  const rows = queries.getRows<Row>(
    `SELECT * FROM (${sql}) WHERE (sortKey, id) < (@cursorSortKey, @cursorId)
     ORDER BY sortKey DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    { ...parameters, cursorSortKey: position.sortKey, cursorId: position.id },
  );
  return createPage(rows, ({ sortKey, id }) => encodeCursor({ sortKey, id }));
}
