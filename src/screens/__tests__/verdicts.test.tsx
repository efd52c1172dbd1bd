import { screen, within } from "expo-router/testing-library";

import { selectStoredRows } from "../../../test/app/fakeSqlite";
import { CAMERA_PHOTO } from "../../../test/app/inputs";
import { pickInput, renderApp } from "../../../test/app/renderApp";
import { buildSourceTypeUri } from "../../../test/builders/buildManifestStore";
import { buildMp3 } from "../../../test/builders/buildMp3";
import { buildPng } from "../../../test/builders/buildPng";
import { buildSignedFile } from "../../../test/builders/buildSignedFile";

// The verdicts that need the pixel decoder and the models are in deepDetection.test.tsx.

test("a camera photo gives No traces with the caveat", async () => {
  await renderApp();

  await pickInput(CAMERA_PHOTO);

  expect(screen.getByRole("heading", { name: "No traces" })).toBeOnTheScreen();
  expect(screen.getByText(/not that the file is authentic/)).toBeOnTheScreen();
  expect(screen.getByText(/Originals work best/)).toBeOnTheScreen();
});

test("a C2PA declaration gives AI-generated with a strong proof row", async () => {
  const digitalSourceType = buildSourceTypeUri("trainedAlgorithmicMedia");
  const bytes = buildSignedFile((manifestStore) => buildPng({ manifestStore }), {
    actions: [{ action: "c2pa.created", digitalSourceType }],
  });
  await renderApp();

  await pickInput({ name: "signed.png", bytes });

  expect(screen.getByRole("heading", { name: "AI-generated" })).toBeOnTheScreen();
  expect(screen.getByText("Its own Content Credentials say so.")).toBeOnTheScreen();
  expect(screen.getAllByRole("listitem")[0]).toHaveTextContent(/Signed.*Strong.*Proof/);
});

test("an MP3 comment that credits an AI tool gives a media tag row", async () => {
  const bytes = buildMp3({ frames: { COMM: "Made with Suno" } });
  await renderApp();

  await pickInput({ name: "song.mp3", bytes }, "Files");

  expect(screen.getByRole("heading", { name: "AI-generated" })).toBeOnTheScreen();
  expect(within(screen.getByRole("listitem")).getByText("Made with Suno")).toBeOnTheScreen();
  expect(await selectStoredRows("SELECT source FROM evidence")).toEqual([{ source: "media_tag" }]);
});
