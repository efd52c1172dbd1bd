import { buildCheck } from "../../../../test/builders/buildCheck";
import { getTranslator } from "../../__tests__/getTranslator";
import { describeReason } from "../describeReason";

const t = getTranslator("en");

test.each([
  ["image", "We found no traces of AI tools in this photo."],
  ["video", "We found no traces of AI tools in this video."],
  ["audio", "We found no traces of AI tools in this clip’s tags."],
  ["pdf", "We found no traces of AI tools in this document."],
])("names what was examined for the media type %s", (mediaType, expectedReason) => {
  const check = buildCheck({ reasonKey: "no_traces", reasonParams: { mediaType } });

  expect(describeReason(t, check)).toBe(expectedReason);
});

test("names the PDF page that contains an AI image", () => {
  const reasonParams = { mediaType: "pdf", pageNumber: 3 };
  const check = buildCheck({ reasonKey: "document_contains", reasonParams });

  expect(describeReason(t, check)).toBe("This document contains an AI image on page 3.");
});

test("adds no qualification to confirmed credentials", () => {
  const check = buildCheck({ reasonKey: "credentials_made", reasonParams: { mediaType: "video" } });

  expect(describeReason(t, check)).toBe(
    "Content Credentials say this video was made by an AI tool.",
  );
});

test("qualifies the reason if the credentials are unconfirmed", () => {
  const reasonParams = { mediaType: "image", isUnconfirmed: true };
  const check = buildCheck({ reasonKey: "credentials_edited", reasonParams });

  expect(describeReason(t, check)).toBe(
    "Content Credentials say this file was edited with AI. The credentials could not be confirmed.",
  );
});

test("translates a stored reason key into the current language", () => {
  const reasonParams = { mediaType: "pdf", pageNumber: 3 };
  const check = buildCheck({ reasonKey: "document_contains", reasonParams });

  const reason = describeReason(getTranslator("de"), check);

  expect(reason).toBe("Dieses Dokument enthält auf Seite 3 ein KI-Bild.");
});
