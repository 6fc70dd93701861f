import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { BACKEND_DIRECTORY } from "../../backend/src/paths";

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export const SERVER_BUNDLE_PATH = path.join(BACKEND_DIRECTORY, "dist/main.js");

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

/**
 * Runs the built server as `npm start` does. `variables` must name DATA_DIR. By default, model
 * downloads go to the server itself, which answers 404, and mail goes to a closed loopback port.
 */
export async function startServerProcess(
  variables: Record<string, string>,
  commandPrefix: string[] = [],
): Promise<ServerProcess> {
  const port = variables.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PATH: process.env.PATH,
    MODEL_DIR: process.env.MODEL_DIR,
    MALLOC_ARENA_MAX: "2",
    PORT: port,
    HOST: "127.0.0.1",
    PUBLIC_URL: url,
    MODEL_BASE_URL: url,
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: "hello@overfence.example",
    ...variables,
  };
  const [command, ...commandArguments] = [...commandPrefix, process.execPath, SERVER_BUNDLE_PATH];
  const child = spawn(command, commandArguments, { env, stdio: ["ignore", "ignore", "inherit"] });
  const exitPromise = once(child, "exit");

  while (
    !(await fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(
        `The server exited during startup with ${child.exitCode ?? child.signalCode}`,
      );
    }
    await sleep(50);
  }
  return {
    url,
    child,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}
