import { PurchaseError } from "./PurchaseService";

type StoreErrorKind = "cancelled" | "already_owned" | "offline" | "failed";

const KINDS_BY_CODE = new Map<unknown, StoreErrorKind>([
  ["STOREKIT_USER_CANCELLED", "cancelled"],
  ["STOREKIT_NETWORK_ERROR", "offline"],
  ["PLAY_-1", "offline"], // SERVICE_DISCONNECTED
  ["PLAY_1", "cancelled"], // USER_CANCELED
  ["PLAY_2", "offline"], // SERVICE_UNAVAILABLE
  ["PLAY_7", "already_owned"], // ITEM_ALREADY_OWNED
  ["PLAY_12", "offline"], // NETWORK_ERROR
]);

export function classifyStoreError(error: unknown): StoreErrorKind {
  const code = error instanceof Error && "code" in error ? error.code : undefined;
  return KINDS_BY_CODE.get(code) ?? "failed";
}

export function throwPurchaseError(error: unknown): never {
  if (error instanceof PurchaseError) throw error;
  const code = classifyStoreError(error) === "offline" ? "offline" : "failed";
  throw new PurchaseError(code, String(error));
}
