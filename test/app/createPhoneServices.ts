import { createHash } from "node:crypto";

import { createFakePurchaseService } from "../../dev/fakePurchaseService";
import { createNodeHasher } from "../../dev/node/createNodeHasher";
import { createFakeSharingService } from "./fakeSharingService";
import { createFakeThumbnailService } from "./fakeThumbnailService";
import { defineService, NO_DECODER_MESSAGE, PhoneError, readTemporaryFile } from "./operations";
import { listTemporaryFiles, phone, subscribeToPhone, writeTemporaryFile } from "./phone";

function openFile(uri) {
  const { readRange, computeSha256 } = defineService("files", {
    readRange: (offset, length) => readTemporaryFile(uri).subarray(offset, offset + length),
    computeSha256: () => createHash("sha256").update(readTemporaryFile(uri)).digest("hex"),
  });
  const source = { size: readTemporaryFile(uri).length, readRange };
  return { source, hasher: createNodeHasher(source), computeSha256, close() {} };
}

function createFileService() {
  const { temporaryFiles } = phone.storage;
  const orphanedUris = listTemporaryFiles();
  return defineService("files", {
    openFile,
    deleteTemporaryFile: (uri) => delete temporaryFiles[uri],
    deleteOrphanedFiles: () => orphanedUris.forEach((uri) => delete temporaryFiles[uri]),
    excludeStorageFromBackups: () => (phone.storage.isExcludedFromBackups = true),
  });
}

/** The picker has already copied the file into the cache, as expo-image-picker does. */
function createSelectedFile({ bytes, ...properties }, source) {
  const uri = writeTemporaryFile(bytes);
  const { importFile } = defineService("inputs", {
    importFile() {
      const copyUri = writeTemporaryFile(readTemporaryFile(uri));
      delete phone.storage.temporaryFiles[uri];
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
    pickPhotos: () => createInputResult(phone.pickerInput, "photos"),
    pickFiles: () => createInputResult(phone.pickerInput, "files"),
    readClipboard: () => createInputResult(phone.pickerInput, "clipboard"),
    takePendingInput() {
      const { pendingInput } = phone;
      phone.pendingInput = null;
      return createInputResult(pendingInput, "files");
    },
  });
}

function subscribeToConnectivity(listener) {
  listener(phone.isOnline);
  return subscribeToPhone("connectivity", listener).remove;
}

async function rejectDecoding() {
  throw new PhoneError(NO_DECODER_MESSAGE);
}

/** The services of one process. Deep Detection ends as `failed` unless `pixels` is replaced. */
export function createPhoneServices() {
  return {
    files: createFileService(),
    inputs: createInputService(),
    network: { subscribeToConnectivity },
    pixels: { createPixelPlatform: () => ({ decodeImage: rejectDecoding }) },
    printing: defineService("printing", { renderPdf: (html) => new TextEncoder().encode(html) }),
    purchases: createFakePurchaseService(),
    secureStore: defineService("secureStore", {
      getItem: (key) => phone.storage.secureItems[key] ?? null,
      setItem: (key, value) => (phone.storage.secureItems[key] = value),
    }),
    sharing: createFakeSharingService(),
    thumbnails: createFakeThumbnailService(),
  };
}
