import { ignoreFormatError } from "../../tryParse";
import type { SignatureStatus } from "../types";
import type { ValidationContext } from "../ValidationContext";
import { encodeToBeSigned, type ClaimSignature } from "./readClaimSignature";
import { verifySignature } from "./verifySignature";

/** A missing signature is `invalid`; an unsupported algorithm or key is `unchecked`. */
export async function verifyClaimSignature(
  claimSignature: ClaimSignature | null,
  context: ValidationContext,
): Promise<SignatureStatus> {
  if (!claimSignature) return "invalid";
  const { algorithm, claimBytes, signature, signer } = claimSignature;
  const message = encodeToBeSigned("Signature1", claimSignature, claimBytes);
  const signedMessage = { algorithm, message, signature };
  const isValid = await verifySignature(signedMessage, signer.publicKeyInfo, context).catch(
    ignoreFormatError,
  );
  if (isValid === null) return "unchecked";
  return isValid ? "valid" : "invalid";
}
