import type { ServerEvent } from "@overfence/contract";
import { openConnection } from "./connection";
import { createQueries, type Queries } from "./queries";
import type { SocketRegistry } from "./socketRegistry";
import type { Clock } from "./time";

/** Socket effects are deferred until the commit, and discarded on a rollback. */
export interface Transaction extends Queries {
  readonly now: number;
  /** When `event` is a function, it is evaluated after the commit. */
  emitEvent(userId: string, event: ServerEvent | (() => ServerEvent)): void;
  closeSockets: SocketRegistry["closeSockets"];
}

export interface Database extends Queries {
  /** Runs the synchronous `operation` atomically. */
  runTransaction<Result>(operation: (transaction: Transaction) => Result): Result;
  /** Runs the queries of `operation` under one read lock, instead of taking a lock for each. */
  readSnapshot<Result>(operation: (queries: Queries) => Result): Result;
  close(): void;
}

export function openDatabase(filePath: string, clock: Clock, sockets: SocketRegistry): Database {
  const connection = openConnection(filePath);
  const queries = createQueries(connection);

  function runTransaction<Result>(operation: (transaction: Transaction) => Result): Result {
    const deferredEffects: (() => void)[] = [];
    const result = connection.transaction(operation).immediate({
      ...queries,
      now: clock.getTime(),
      emitEvent: (userId, event) =>
        deferredEffects.push(() =>
          sockets.sendEvent(userId, typeof event === "function" ? event() : event),
        ),
      closeSockets: (...args) => deferredEffects.push(() => sockets.closeSockets(...args)),
    });
    for (const runEffect of deferredEffects) runEffect();
    return result;
  }

  const readSnapshot = connection.transaction((operation: (queries: Queries) => unknown) =>
    operation(queries),
  ) as Database["readSnapshot"];

  return { ...queries, runTransaction, readSnapshot, close: () => connection.close() };
}
