import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { FileAccess, type TemporaryLocation } from "../../../modules/file-access";

const APP_DIRECTORY_NAME = "TemporaryFiles";
/** Expo's libraries write their output to these directories of the cache, and never delete it. */
const LIBRARY_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator", "Print", "VideoThumbnails"];

function listLocations(): TemporaryLocation[] {
  const cacheLocations = [APP_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].map((name) => ({
    directoryUri: Paths.join(Paths.cache, name),
    namePrefix: "",
  }));
  return [...cacheLocations, ...FileAccess.listTemporaryLocations()];
}

function isInLocation(file: File, location: TemporaryLocation): boolean {
  // File and Directory normalise a URI, which iOS spells with or without a /private prefix.
  const directory = new Directory(location.directoryUri);
  return file.parentDirectory.uri === directory.uri && file.name.startsWith(location.namePrefix);
}

/** A temporary file belongs to the app, so the app may move or delete it. */
export function isTemporaryFile(uri: string): boolean {
  if (uri.startsWith("content:")) return false;
  const file = new File(uri);
  return listLocations().some((location) => isInLocation(file, location));
}

/** Returns a file with a random name that does not exist yet. `extension` includes its dot. */
export function allocateTemporaryFile(extension = ""): File {
  const directory = new Directory(Paths.cache, APP_DIRECTORY_NAME);
  // The system may purge the cache at any time.
  directory.create({ idempotent: true });
  return new File(directory, randomUUID() + extension);
}

export async function listTemporaryFileUris(): Promise<string[]> {
  return listLocations().flatMap((location) => {
    const directory = new Directory(location.directoryUri);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File && isInLocation(entry, location))
      .map((file) => file.uri);
  });
}

/** Leaves any file that is not a temporary file. */
export async function deleteTemporaryFile(uri: string): Promise<void> {
  if (!isTemporaryFile(uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
