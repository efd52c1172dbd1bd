import { createHash } from "node:crypto";

import { createFakePurchaseService } from "../../dev/fakePurchaseService";
import { createNodeHasher } from "../../dev/node/createNodeHasher";
import {
  fakeDeviceState,
  listTemporaryFiles,
  listThumbnails,
  subscribeToDeviceEvent,
  writeTemporaryFile,
} from "./fakeDeviceState";
import {
  defineService,
  FakeDeviceError,
  NO_DECODER_MESSAGE,
  readTemporaryFile,
} from "./operations";

function openFile(uri) {
  const { readRange, computeSha256 } = defineService("files", {
    readRange: (offset, length) => readTemporaryFile(uri).subarray(offset, offset + length),
    computeSha256: () => createHash("sha256").update(readTemporaryFile(uri)).digest("hex"),
  });
  const source = { size: readTemporaryFile(uri).length, readRange };
  return { source, hasher: createNodeHasher(source), computeSha256, close() {} };
}

function createFileService() {
  const { temporaryFiles } = fakeDeviceState.storage;
  const orphanedUris = listTemporaryFiles();
  return defineService("files", {
    openFile,
    deleteTemporaryFile: (uri) => delete temporaryFiles[uri],
    deleteOrphanedFiles: () => orphanedUris.forEach((uri) => delete temporaryFiles[uri]),
    excludeStorageFromBackups: () => (fakeDeviceState.storage.isExcludedFromBackups = true),
  });
}

/** The picker has already copied the file into the cache, as expo-image-picker does. */
function createSelectedFile({ bytes, ...properties }, source) {
  const uri = writeTemporaryFile(bytes);
  const { importFile } = defineService("inputs", {
    importFile() {
      const copyUri = writeTemporaryFile(readTemporaryFile(uri));
      delete fakeDeviceState.storage.temporaryFiles[uri];
      return { uri: copyUri, sizeBytes: bytes.length, isReencoded: false, source, ...properties };
    },
  });
  return { uri, name: properties.name, importFile };
}

function createInputResult(input, source) {
  if (!input || input.status) return input;
  const files = [input].flat().map((file) => createSelectedFile(file, source));
  return { status: "selected", files };
}

function createInputService() {
  return defineService("inputs", {
    pickPhotos: () => createInputResult(fakeDeviceState.pickerInput, "photos"),
    pickFiles: () => createInputResult(fakeDeviceState.pickerInput, "files"),
    readClipboard: () => createInputResult(fakeDeviceState.pickerInput, "clipboard"),
    takePendingInput() {
      const { pendingInput } = fakeDeviceState;
      fakeDeviceState.pendingInput = null;
      return createInputResult(pendingInput, "files");
    },
  });
}

function createSharingService() {
  return defineService("sharing", {
    shareImage: (uri) => fakeDeviceState.sharedItems.push(readTemporaryFile(uri)),
    shareFile: (file) => fakeDeviceState.sharedItems.push(file),
    shareText: (text) => fakeDeviceState.sharedItems.push(text),
  });
}

function createThumbnailService() {
  const { thumbnails } = fakeDeviceState.storage;
  return {
    getThumbnailUri: (path) => `file:///thumbnails/${path}`,
    ...defineService("thumbnails", {
      createImagePreview: (uri) => writeTemporaryFile(readTemporaryFile(uri)),
      writePreview: (pixels) => writeTemporaryFile(pixels),
      encodeDataUri: ({ width, height }) => `data:image/jpeg,${width}x${height}`,
      saveThumbnail: (previewUri, path) => (thumbnails[path] = readTemporaryFile(previewUri)),
      listThumbnailPaths: listThumbnails,
      deleteThumbnails: (paths) => paths.forEach((path) => delete thumbnails[path]),
    }),
  };
}

function subscribeToConnectivity(listener) {
  listener(fakeDeviceState.isOnline);
  return subscribeToDeviceEvent("connectivity", listener).remove;
}

async function rejectDecoding() {
  throw new FakeDeviceError(NO_DECODER_MESSAGE);
}

/** The services of one process. Deep Detection ends as `failed` unless `pixels` is replaced. */
export function createFakeServices() {
  return {
    files: createFileService(),
    inputs: createInputService(),
    network: { subscribeToConnectivity },
    pixels: { createPixelPlatform: () => ({ decodeImage: rejectDecoding }) },
    printing: defineService("printing", { renderPdf: (html) => new TextEncoder().encode(html) }),
    purchases: createFakePurchaseService(),
    secureStore: defineService("secureStore", {
      getItem: (key) => fakeDeviceState.storage.secureItems[key] ?? null,
      setItem: (key, value) => (fakeDeviceState.storage.secureItems[key] = value),
    }),
    sharing: createSharingService(),
    thumbnails: createThumbnailService(),
  };
}
