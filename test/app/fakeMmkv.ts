import { fakeDeviceState } from "./fakeDeviceState";
import { runOperationSync } from "./operations";

// Replaces react-native-mmkv.

/** Instances with one `id` share their values. */
export function createMMKV({ id }) {
  function getValues() {
    return (fakeDeviceState.storage.keyValuesById[id] ??= {});
  }

  return {
    getString: (key) => getValues()[key],
    set: (key, value) => runOperationSync("mmkv.set", () => void (getValues()[key] = value)),
    remove: (key) => runOperationSync("mmkv.remove", () => delete getValues()[key]),
  };
}

export function deleteMMKV(id) {
  return delete fakeDeviceState.storage.keyValuesById[id];
}
