import type { TFunction } from "i18next";

import type { CredentialsAction, CredentialsReport } from "../../analysis/c2pa/types";
import { formatDate } from "../formatting/dates";
import { formatSingleLine } from "../formatting/fileText";
import type { catalogue as english } from "../locales/en";
import { buildFacts, type Fact } from "./Fact";

type ActionKey = keyof typeof english.credentials.action;

const ACTION_KEYS = new Map<string, ActionKey>([
  ["c2pa.created", "created"],
  ["c2pa.opened", "opened"],
  ["c2pa.placed", "placed"],
  ["c2pa.converted", "converted"],
  ["c2pa.repackaged", "converted"],
  ["c2pa.transcoded", "converted"],
  ["c2pa.cropped", "resized"],
  ["c2pa.resized", "resized"],
  ["c2pa.watermarked", "watermarked"],
  ["c2pa.watermarked.bound", "watermarked"],
  ["c2pa.watermarked.unbound", "watermarked"],
  ["c2pa.published", "published"],
  ["c2pa.adjustedColor", "edited"],
  ["c2pa.color_adjustments", "edited"],
  ["c2pa.deleted", "edited"],
  ["c2pa.drawing", "edited"],
  ["c2pa.edited", "edited"],
  ["c2pa.enhanced", "edited"],
  ["c2pa.filtered", "edited"],
  ["c2pa.orientation", "edited"],
]);

export interface ActionDescription {
  title: string;
  /** The agent and the date, as far as they are known. */
  detail: string;
  involvesAi: boolean;
}

export function describeAction(t: TFunction, action: CredentialsAction): ActionDescription {
  const actionKey = getActionKey(action);
  const details = [action.agentName, action.time && formatDate(t, action.time)];
  return {
    title: t(`credentials.action.${actionKey}`),
    detail: formatSingleLine(details.filter(Boolean).join(" · ")),
    involvesAi: actionKey === "createdByAi" || actionKey === "editedWithAi",
  };
}

export function listCredentialsFacts(t: TFunction, credentials: CredentialsReport): Fact[] {
  const { signerName, signerStatus, signedAt, signatureStatus, bindingStatus } = credentials;
  const signer = signerName ?? t("credentials.unknownSigner");
  return buildFacts([
    [t("credentials.signedBy"), t(`credentials.signerStatus.${signerStatus}`, { signer })],
    [t("credentials.signedOn"), signedAt && formatDate(t, signedAt)],
    [t("credentials.signature"), t(`credentials.signatureStatus.${signatureStatus}`)],
    [t("credentials.binding"), t(`credentials.bindingStatus.${bindingStatus}`)],
  ]);
}

function getActionKey({ action, sourceType }: CredentialsAction): ActionKey {
  const isCreation = action === "c2pa.created";
  if (sourceType === "trainedAlgorithmicMedia") return isCreation ? "createdByAi" : "editedWithAi";
  if (sourceType === "compositeWithTrainedAlgorithmicMedia") return "editedWithAi";
  const isCapture = sourceType === "digitalCapture" || sourceType === "computationalCapture";
  return isCreation && isCapture ? "captured" : (ACTION_KEYS.get(action) ?? "other");
}
