import "./globals";
import * as matchers from "@testing-library/react-native/matchers";
import { format } from "node:util";
import { killApp } from "./app";
import { resetDevice } from "./device";
import { interceptors, sentRequests } from "./mocks/networking";
import { server, startServer } from "./server";

expect.extend(matchers);
// React captures a stack trace per element, which is slow at Jest's depth of 100 frames.
Error.stackTraceLimit = 10;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  jest.clearAllMocks();
  jest.spyOn(console, "error").mockImplementation(() => {});
  resetDevice();
  interceptors.length = 0;
  sentRequests.length = 0;
  await startServer();
});

afterEach(async () => {
  await killApp();
  await server.dispose();
  jest.useRealTimers();
  // An interceptor that matched no request means that the test did not exercise its failure.
  expect(interceptors).toEqual([]);
  const errorMessages = console.error.mock.calls.map((values) => format(...values));
  if (errorMessages.length > 0) throw new Error(`console.error: ${errorMessages.join("\n\n")}`);
});
