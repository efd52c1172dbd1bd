import { deserialize, serialize } from "node:v8";

import { fakeDeviceState } from "./fakeDeviceState";

// Each platform call is a named operation: `thumbnails.saveThumbnail`, `mmkv.set`, or an SQL
// statement. A test selects operations by a pattern, to make them fail or wait.

export const DISK_WRITES = /^(COMMIT|INSERT|mmkv\.set|thumbnails\.(create|save))/;

/** A simulated platform failure. The app logs it, and the test output omits that entry. */
export class FakeDeviceError extends Error {}

export const NO_DECODER_MESSAGE = "The services have no pixel decoder";

/** The engine logs only the message of a pixel error. */
function isExpectedWarning(value) {
  return value instanceof FakeDeviceError || String(value).includes(NO_DECODER_MESSAGE);
}

const failingPatterns = new Set<RegExp>();
const pauses = new Map<RegExp, Promise<void>>();
let snapshots: Buffer[] | null = null;
const printWarning = console.warn;

beforeEach(() => {
  failingPatterns.clear();
  pauses.clear();
  jest.spyOn(console, "warn").mockImplementation((...values) => {
    if (!values.some(isExpectedWarning)) printWarning(...values);
  });
});

export function runOperationSync(name, operation) {
  if ([...failingPatterns].some((pattern) => pattern.test(name))) {
    throw new FakeDeviceError(`${name} failed`);
  }
  recordSnapshot();
  return operation();
}

export async function runOperation(name, operation) {
  for (const [pattern, pause] of pauses) {
    if (pattern.test(name)) await pause;
  }
  return runOperationSync(name, operation);
}

/** Returns the function that ends the failure. */
export function failOperations(pattern: RegExp) {
  failingPatterns.add(pattern);
  return () => void failingPatterns.delete(pattern);
}

/** Returns the function that resumes the operations. */
export function pauseOperations(pattern: RegExp) {
  let resumeOperations;
  pauses.set(pattern, new Promise((resolve) => (resumeOperations = resolve)));
  return resumeOperations;
}

function recordSnapshot() {
  if (!snapshots) return;
  const snapshot = serialize(fakeDeviceState.storage);
  if (!snapshots.at(-1)?.equals(snapshot)) snapshots.push(snapshot);
}

/** Returns each state in which a process kill during `action` can leave the storage. */
export async function recordStorageStates(action) {
  snapshots = [];
  await action();
  recordSnapshot();
  const states = snapshots.map((snapshot) => deserialize(snapshot));
  snapshots = null;
  return states;
}

/** Makes each method an asynchronous operation named `serviceName.methodName`. */
export function defineService(serviceName, methods) {
  return Object.fromEntries(
    Object.entries(methods).map(([methodName, method]) => [
      methodName,
      (...values) => runOperation(`${serviceName}.${methodName}`, () => method(...values)),
    ]),
  );
}

export function readTemporaryFile(uri) {
  const content = fakeDeviceState.storage.temporaryFiles[uri];
  if (!content) throw new FakeDeviceError(`File ${uri} does not exist`);
  return content;
}
