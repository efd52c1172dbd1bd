import { getPendingResultAsync } from "expo-image-picker";
import type { InputResult, InputService } from "../../services/InputService";
import { copyInputFile } from "./copyInputFile";
import { pickDocument } from "./pickDocument";
import { importPickedPhoto, pickPhoto } from "./pickPhoto";
import { readClipboard } from "./readClipboard";
import { takeSharedInput } from "./takeSharedInput";

/** Android keeps the photo picker's result if it destroyed the activity in the meantime. */
async function takePickerResult(): Promise<InputResult | null> {
  const result = await getPendingResultAsync();
  if (!result) return null;
  if ("code" in result) throw new Error(`Picker failed with ${result.code}: ${result.message}`);
  return importPickedPhoto(result, copyInputFile);
}

async function takeNextInput(): Promise<InputResult | null> {
  return (await takeSharedInput()) ?? takePickerResult();
}

export function createNativeInputService(): InputService {
  let latestCall: Promise<InputResult | null> = Promise.resolve(null);

  return {
    pickPhoto: () => pickPhoto(copyInputFile),
    pickFile: () => pickDocument(copyInputFile),
    readClipboard,
    takePendingInput() {
      // A share stays pending until its copy is complete, so concurrent calls would each take it.
      latestCall = latestCall.then(takeNextInput, takeNextInput);
      return latestCall;
    },
  };
}
