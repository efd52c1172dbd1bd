import { EventEmitter } from "node:events";

/** Everything that outlives the app's process. */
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

function createPhoneState() {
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

/** The in-memory phone. Each test starts with a fresh installation. */
export const phone = createPhoneState();

beforeEach(() => {
  Object.assign(phone, createPhoneState());
});

let temporaryFileCount = 0;

export function writeTemporaryFile(content) {
  const uri = `file:///cache/${temporaryFileCount++}`;
  phone.storage.temporaryFiles[uri] = content;
  return uri;
}

export function listTemporaryFiles() {
  return Object.keys(phone.storage.temporaryFiles);
}

export function listThumbnails() {
  return Object.keys(phone.storage.thumbnails);
}

export function subscribeToPhone(eventName, listener) {
  const { events } = phone;
  events.on(eventName, listener);
  return { remove: () => void events.off(eventName, listener) };
}
