import { EventEmitter } from "node:events";

/** The state that persists across app launches. */
export function createEmptyStorage() {
  return {
    /** The SQLite file as of the last commit. */
    database: new Uint8Array(),
    keyValuesById: {},
    secureItems: {},
    thumbnails: {},
    temporaryFiles: {},
    isExcludedFromBackups: false,
  };
}

function createDeviceState() {
  return {
    storage: createEmptyStorage(),
    /** Emits `appState`, `connectivity` and `url`. */
    events: new EventEmitter(),
    isOnline: true,
    /** An input is a file, as `{ name, bytes }`, an array of files, or an InputResult without one. */
    pickerInput: { status: "cancelled" },
    pendingInput: null,
    /** What the app passed to the system share sheet. */
    sharedItems: [],
  };
}

/** The platform state behind the fake services. Each test starts with a fresh installation. */
export const fakeDeviceState = createDeviceState();

beforeEach(() => {
  Object.assign(fakeDeviceState, createDeviceState());
});

let temporaryFileCount = 0;

export function writeTemporaryFile(content) {
  const uri = `file:///cache/${temporaryFileCount++}`;
  fakeDeviceState.storage.temporaryFiles[uri] = content;
  return uri;
}

export function listTemporaryFiles() {
  return Object.keys(fakeDeviceState.storage.temporaryFiles);
}

export function listThumbnails() {
  return Object.keys(fakeDeviceState.storage.thumbnails);
}

export function subscribeToDeviceEvent(eventName, listener) {
  const { events } = fakeDeviceState;
  events.on(eventName, listener);
  return { remove: () => void events.off(eventName, listener) };
}
