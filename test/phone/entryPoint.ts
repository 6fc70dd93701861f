import { readFileSync } from "node:fs";
import path from "node:path";
import { AppRegistry } from "react-native";
import { host } from "./server";

const APP_DIRECTORY = path.join(__dirname, "../../apps/mobile");
const source = readFileSync(path.join(APP_DIRECTORY, "index.ts"), "utf8");

// Each launch evaluates the entry point again. Jest could do so only by reloading every library
// with it, which takes seconds, so this one file is compiled to a function.
const { code } = host.transformSync(source, { loader: "ts", format: "cjs" });
const evaluateEntryPoint = new Function("require", code);

function requireFromApp(specifier) {
  return require(specifier.startsWith(".") ? path.join(APP_DIRECTORY, specifier) : specifier);
}

/** Evaluates the release entry point, and returns the root component that it registers. */
export function runEntryPoint() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  evaluateEntryPoint(requireFromApp);
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}
