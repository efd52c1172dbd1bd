import type { TFunction } from "i18next";

import { getCredentialsState, isSignedByCamera } from "../../analysis/c2pa/credentialsState";
import type { CredentialsAction, CredentialsReport } from "../../analysis/c2pa/types";
import { formatDate } from "../formatting/dates";
import { formatSingleLine, joinDetails } from "../formatting/fileText";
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

/** Such as the end of `Google C2PA SDK for Android 824699194:839895461`. */
const BUILD_NUMBER_SUFFIX = / \d{6,}:\d{6,}$/;

interface ActionDescription {
  title: string;
  /** The agent and the date, as far as they are known. */
  detail: string;
  involvesAi: boolean;
}

interface CredentialsHistory {
  /** Null only for verified credentials. */
  caveat: string | null;
  steps: ActionDescription[];
}

export function describeCredentials(
  t: TFunction,
  credentials: CredentialsReport,
): { title: string; body: string } {
  if (credentials.isEmbedded) {
    const subject = describeDocumentPart(t, credentials);
    return {
      title: t("credentials.embedded.title", { subject }),
      body: t("credentials.embedded.body"),
    };
  }

  const state = getCredentialsState(credentials);
  const signedAt = state === "verified" && credentials.signedAt;
  const body = t(`credentials.state.${state}.body`, { signer: getSignerName(t, credentials) });
  return {
    title: isSignedByCamera(credentials)
      ? t("credentials.cameraTitle")
      : t(`credentials.state.${state}.title`),
    body: joinDetails([body, signedAt && formatDate(t, signedAt)]),
  };
}

export function listCredentialsFacts(t: TFunction, credentials: CredentialsReport): Fact[] {
  const { isEmbedded, signedAt } = credentials;
  const state = getCredentialsState(credentials);
  const isVerified = state === "verified";
  const signerLabel = t(isVerified ? "credentials.signedBy" : "credentials.claimedSigner");
  return buildFacts([
    [t("credentials.owner"), isEmbedded && describeDocumentPart(t, credentials)],
    [t("credentials.status"), t(`credentials.state.${state}.status`)],
    [signerLabel, getSignerName(t, credentials)],
    [t("credentials.signedOn"), isVerified && signedAt && formatDate(t, signedAt)],
  ]);
}

export function describeCredentialsHistory(
  t: TFunction,
  credentials: CredentialsReport,
): CredentialsHistory {
  const state = getCredentialsState(credentials);
  const isVerified = state === "verified";
  const caveatKey = state === "changed" ? "otherVersion" : "claimed";
  return {
    caveat: isVerified ? null : t(`credentials.history.${caveatKey}`),
    steps: credentials.actions.map((action) =>
      describeAction(t, action, isVerified && action.isConfirmed),
    ),
  };
}

/** How far a statement inside `credentials` can be relied on. */
export function summarizeSignature(t: TFunction, credentials: CredentialsReport): string {
  const state = getCredentialsState(credentials);
  if (state !== "verified" && state !== "intact") return t("evidence.signed.unconfirmed");
  return t(`evidence.signed.${state}`, { signer: getSignerName(t, credentials) });
}

/** Names an image or an attachment of a PDF as the subject of a sentence. */
export function describeDocumentPart(
  t: TFunction,
  { pageNumber, attachmentName }: Pick<CredentialsReport, "pageNumber" | "attachmentName">,
): string {
  if (pageNumber !== undefined) return t("subject.pagePicture", { pageNumber });
  return t(attachmentName === undefined ? "subject.documentPicture" : "subject.attachment");
}

function getSignerName(t: TFunction, { signerName }: CredentialsReport): string {
  return signerName ? formatSingleLine(signerName) : t("credentials.unknownSigner");
}

function describeAction(
  t: TFunction,
  action: CredentialsAction,
  isFact: boolean,
): ActionDescription {
  const { description = "", agentName, time } = action;
  const actionKey = getActionKey(action);
  const text =
    formatSingleLine(description).replace(/\.$/, "") || t(`credentials.action.${actionKey}`);
  return {
    title: isFact ? text : t("credentials.unconfirmed", { text }),
    detail: formatSingleLine(
      joinDetails([agentName?.replace(BUILD_NUMBER_SUFFIX, ""), time && formatDate(t, time)]),
    ),
    involvesAi: actionKey === "createdByAi" || actionKey === "editedWithAi",
  };
}

function getActionKey({ action, sourceType }: CredentialsAction): ActionKey {
  const isCreation = action === "c2pa.created";
  if (sourceType === "trainedAlgorithmicMedia") return isCreation ? "createdByAi" : "editedWithAi";
  if (sourceType === "compositeWithTrainedAlgorithmicMedia") return "editedWithAi";
  const isCapture = sourceType === "digitalCapture" || sourceType === "computationalCapture";
  return isCreation && isCapture ? "captured" : (ACTION_KEYS.get(action) ?? "other");
}
