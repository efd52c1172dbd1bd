import { buildManifestStore } from "../../../../../test/builders/buildManifestStore";
import { hashSha256 } from "../../../../../test/builders/buildTimestampToken";
import { joinBytes, type BytesLike } from "../../../../../test/builders/joinBytes";
import type { NamedBox } from "../../../MediaMetadata";
import { validateStore } from "../../__tests__/validateStore";

export function hashParts(...parts: BytesLike[]) {
  return hashSha256(joinBytes(...parts));
}

/** Returns the binding status of `file` under a manifest with `assertions`. */
export async function checkBinding(
  assertions: Record<string, object>,
  file: BytesLike,
  boxes?: NamedBox[],
) {
  const report = await validateStore(buildManifestStore({ assertions }), { file, boxes });
  return report.bindingStatus;
}
