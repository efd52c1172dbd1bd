import { createHash, randomUUID } from "node:crypto";
import { Directory, File, Paths } from "expo-file-system";

// Import this module before the code under test: it replaces the native modules. Files live in the
// in-memory mock that expo-file-system ships.

jest.mock("../../../modules/file-access", () => ({ FileAccess: mockFileAccess }));
jest.mock("expo-crypto", () => mockCrypto);
jest.mock("expo-sharing", () => mockSharing);

export const SYSTEM_CACHE_URI = "file:///mock/system-cache";
export const CARD_NAME_PREFIX = "snapshot-";

export function writeFile(uri, content = "content") {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export function listCachedFileUris(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFileUris(entry) : entry.uri));
}

class IncrementalHash {
  constructor(algorithm) {
    this.hash = createHash(algorithm);
  }

  update(bytes) {
    this.hash.update(bytes);
  }

  async updateFromFile(uri, offset, length) {
    const bytes = new File(uri).bytesSync().subarray(offset, offset + length);
    if (bytes.length < length) throw new Error(`Read of ${length} bytes exceeds the file`);
    this.update(bytes);
  }

  digest() {
    return new Uint8Array(this.hash.digest());
  }
}

export const mockFileAccess = {
  IncrementalHash,
  copyFile: jest.fn(async (sourceUri, destinationUri, maxBytes) => {
    const source = new File(sourceUri);
    await source.copy(new File(destinationUri));
    return source.size > maxBytes
      ? { status: "too_large" }
      : { status: "copied", name: source.name };
  }),
  getDisplayName: async (uri) => new File(uri).name,
  readClipboardFile: jest.fn(async () => ({ status: "no_file" })),
  writePreview: jest.fn(async (sourceUri, destinationUri) => {
    new File(destinationUri).write(`preview of ${new File(sourceUri).textSync()}`);
  }),
  listTemporaryLocations: () => [{ directoryUri: SYSTEM_CACHE_URI, namePrefix: CARD_NAME_PREFIX }],
  excludeFromBackups: jest.fn(async () => {}),
};

let sharedPayloads = [];

export function receiveShare(...payloads) {
  sharedPayloads = payloads;
}

/** Has no function that resolves payloads, so a test fails if the app calls one. */
export const mockSharing = {
  getSharedPayloads: () => sharedPayloads,
  clearSharedPayloads: jest.fn(() => receiveShare()),
  shareAsync: jest.fn(async () => {}),
};

const mockCrypto = {
  CryptoDigestAlgorithm: jest.requireActual("expo-crypto").CryptoDigestAlgorithm,
  digest: async (algorithm, bytes) =>
    new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  randomUUID,
};

beforeEach(() => {
  jest.clearAllMocks();
  receiveShare();
  for (const directory of [Paths.cache, Paths.document]) {
    directory.list().forEach((entry) => entry.delete());
  }
});
