import { getPendingResultAsync } from "expo-image-picker";
import { createTaskQueue } from "../../services/createTaskQueue";
import type { InputResult, InputService } from "../../services/InputService";
import { copyInputFile, createCopiedSelection } from "./copyInputFile";
import { listPickedPhotos, pickDocuments, pickPhotos } from "../../services/pickers";
import { readClipboard } from "./readClipboard";
import { takeSharedInput } from "./takeSharedInput";

/** Android keeps the photo picker's result if it destroyed the activity in the meantime. */
async function takePickerResult(): Promise<InputResult | null> {
  const result = await getPendingResultAsync();
  if (!result) return null;
  if ("code" in result) throw new Error(`Picker failed with ${result.code}: ${result.message}`);
  // The picker's copies can predate this launch, which deletes them as orphaned files.
  return createCopiedSelection(listPickedPhotos(result));
}

async function takeNextInput(): Promise<InputResult | null> {
  return (await takeSharedInput()) ?? takePickerResult();
}

export function createNativeInputService(): InputService {
  const enqueueTask = createTaskQueue();

  return {
    pickPhotos: (options) => pickPhotos(options, copyInputFile),
    pickFiles: (options) => pickDocuments(options, copyInputFile),
    readClipboard,
    // A share stays pending until its copy is complete, so concurrent calls would each take it.
    takePendingInput: () => enqueueTask(takeNextInput),
  };
}
