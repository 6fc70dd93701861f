import { spawnExpoCli } from "./expoCli";

spawnExpoCli(["export", "--platform", "web", ...process.argv.slice(2)]).on("exit", (exitCode) =>
  process.exit(exitCode ?? 1),
);
