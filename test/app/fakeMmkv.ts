import { runOperationSync } from "./operations";
import { phone } from "./phone";

/** Replaces react-native-mmkv's function. Instances with one `id` share their values. */
export function createMMKV({ id }) {
  function getValues() {
    return (phone.storage.keyValuesById[id] ??= {});
  }

  return {
    getString: (key) => getValues()[key],
    set: (key, value) => runOperationSync("mmkv.set", () => void (getValues()[key] = value)),
    clearAll: () => runOperationSync("mmkv.clearAll", () => delete phone.storage.keyValuesById[id]),
  };
}
