import { createHash } from "node:crypto";

import { createFakePurchaseService } from "../../dev/fakePurchaseService";
import { createNodeHasher } from "../../dev/node/createNodeHasher";
import { PhoneError, runOperation } from "./operations";
import {
  listTemporaryFiles,
  listThumbnails,
  phone,
  subscribeToPhone,
  writeTemporaryFile,
} from "./phone";

function readTemporaryFile(uri) {
  const content = phone.storage.temporaryFiles[uri];
  if (!content) throw new PhoneError(`File ${uri} does not exist`);
  return content;
}

/** Makes each method an asynchronous operation named `serviceName.methodName`. */
function defineService(serviceName, methods) {
  return Object.fromEntries(
    Object.entries(methods).map(([methodName, method]) => [
      methodName,
      (...values) => runOperation(`${serviceName}.${methodName}`, () => method(...values)),
    ]),
  );
}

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
  const leftoverUris = listTemporaryFiles();
  return defineService("files", {
    openFile,
    deleteTemporaryFile: (uri) => delete temporaryFiles[uri],
    deleteLeftoverFiles: () => leftoverUris.forEach((uri) => delete temporaryFiles[uri]),
    excludeStorageFromBackups: () => (phone.storage.isExcludedFromBackups = true),
  });
}

function importInput(input, source) {
  if (!input?.bytes) return input;
  const { bytes, ...properties } = input;
  const file = { uri: writeTemporaryFile(bytes), sizeBytes: bytes.length, isReencoded: false };
  return { status: "selected", file: { ...file, source, ...properties } };
}

function createInputService() {
  return defineService("inputs", {
    pickPhoto: () => importInput(phone.pickerInput, "photos"),
    pickFile: () => importInput(phone.pickerInput, "files"),
    readClipboard: () => importInput(phone.pickerInput, "clipboard"),
    takePendingInput() {
      const { pendingInput } = phone;
      phone.pendingInput = null;
      return importInput(pendingInput, "files");
    },
  });
}

function createThumbnailService() {
  const { thumbnails } = phone.storage;
  return {
    getThumbnailUri: (path) => `file:///thumbnails/${path}`,
    ...defineService("thumbnails", {
      createImagePreview: (uri) => writeTemporaryFile(readTemporaryFile(uri)),
      createVideoPreview: (uri) => writeTemporaryFile(readTemporaryFile(uri)),
      saveThumbnail: (previewUri, path) => (thumbnails[path] = readTemporaryFile(previewUri)),
      listThumbnailPaths: listThumbnails,
      deleteThumbnails: (paths) => paths.forEach((path) => delete thumbnails[path]),
    }),
  };
}

function subscribeToConnectivity(listener) {
  listener(phone.isOnline);
  return subscribeToPhone("connectivity", listener).remove;
}

async function rejectDecoding() {
  throw new PhoneError("The services have no pixel decoder");
}

/** The services of one process. Deep Detection ends as `failed` unless `pixels` is replaced. */
export function createPhoneServices() {
  return {
    files: createFileService(),
    inputs: createInputService(),
    network: { subscribeToConnectivity },
    pixels: { createPixelPlatform: () => ({ decodeImage: rejectDecoding }) },
    purchases: createFakePurchaseService(),
    secureStore: defineService("secureStore", {
      getItem: (key) => phone.storage.secureItems[key] ?? null,
      setItem: (key, value) => (phone.storage.secureItems[key] = value),
    }),
    sharing: defineService("sharing", {
      shareImage: (uri) => phone.sharedItems.push(readTemporaryFile(uri)),
      shareText: (text) => phone.sharedItems.push(text),
    }),
    thumbnails: createThumbnailService(),
  };
}
