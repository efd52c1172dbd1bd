import { readHistoryIndex } from "../../src/checks/historyIndex";
import { startApp } from "../../src/store/startApp";
import { createTestApp } from "./createTestApp";
import { fakeDeviceState } from "./fakeDeviceState";
import { selectStoredRows } from "./fakeSqlite";

// Runs the app without its screens. Import this module first: it replaces two libraries.

jest.mock("expo-linking", () => ({ addEventListener() {} }));
jest.mock("sonner-native", () => ({ toast: {} }));

beforeEach(() => {
  jest.clearAllMocks();
});

/** Runs the pending work, up to a paused operation. */
export async function flushTasks() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts a new process on the fake device's storage. */
export async function launchStores(options) {
  fakeDeviceState.events.removeAllListeners();
  const app = await createTestApp(options);
  startApp(app);
  await flushTasks();
  return app;
}

export async function pickFile(app, input, checkToReplace) {
  fakeDeviceState.pickerInput = input;
  void app.input.getState().pickInput("files", checkToReplace);
  await flushTasks();
}

export function getSingleJob(app) {
  return app.queue.store.getState().singleJob;
}

export async function closeResult(app) {
  app.queue.removeSingleJob();
  await flushTasks();
}

/** Picks the file, leaves its result, and returns the check. */
export async function completeCheck(app, input) {
  await pickFile(app, input);
  const { check } = getSingleJob(app).result;
  await closeResult(app);
  return check;
}

export async function enterForeground() {
  fakeDeviceState.events.emit("appState", "active");
  await flushTasks();
}

export async function receiveShare(input) {
  fakeDeviceState.pendingInput = input;
  fakeDeviceState.events.emit("url", { url: "traceglass://expo-sharing" });
  await enterForeground();
}

/** The number of checks in SQLite, in the history index, and on the free-check counter. */
export async function countChecks(app) {
  return {
    saved: (await selectStoredRows("SELECT id FROM checks")).length,
    indexed: readHistoryIndex().length,
    counted: 2 - app.usage.getState().remainingFreeChecks,
  };
}

export const NO_CHECK = { saved: 0, indexed: 0, counted: 0 };
export const ONE_CHECK = { saved: 1, indexed: 1, counted: 1 };
export const TWO_CHECKS = { saved: 2, indexed: 2, counted: 2 };
