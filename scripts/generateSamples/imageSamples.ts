import type { Sharp } from "sharp";

import { buildCertificate, TIMESTAMPING_USAGE } from "../../test/builders/buildCertificate";
import { buildSourceTypeUri } from "../../test/builders/buildManifestStore";
import { buildPngChunk } from "../../test/builders/buildPng";
import { buildSignedFile } from "../../test/builders/buildSignedFile";
import { joinBytes } from "../../test/builders/joinBytes";
import { drawLandscape, type Scene } from "./drawLandscape";

/** The signature and the IHDR chunk. */
const PNG_HEADER_LENGTH = 33;

const SUNSET: Scene = {
  skyColors: ["#2E1A5E", "#A83A78", "#F4696F", "#FFB877"],
  ridgeColors: ["#C4597F", "#96447A", "#66306C", "#402157", "#21143A"],
  sun: { x: 930, y: 420, color: "#FFD9A0" },
  seed: 0.9,
};
const MORNING: Scene = {
  skyColors: ["#4F9FE6", "#A5D2F3", "#F3F3E4"],
  ridgeColors: ["#A9C8D6", "#86B5B0", "#5E9C85", "#3C7A61", "#1F4D40"],
  sun: { x: 1080, y: 310, color: "#FFFBE6" },
  seed: 3.5,
};
const DESERT: Scene = {
  skyColors: ["#B86A3C", "#EBA95C", "#FDE7B4"],
  ridgeColors: ["#E3AC72", "#CC8A55", "#A9653C", "#7C4329", "#472419"],
  sun: { x: 560, y: 400, color: "#FFF6D6" },
  seed: 2,
};
const NIGHT: Scene = {
  skyColors: ["#071E33", "#14566B", "#6FCDBE"],
  ridgeColors: ["#3A939A", "#277581", "#195768", "#0F3B4E", "#072131"],
  sun: { x: 620, y: 340, color: "#DDF8E4" },
  seed: 5.3,
};

function encodeJpeg(image: Sharp): Promise<Uint8Array> {
  return image.jpeg({ quality: 85 }).toBuffer();
}

/** Gives No traces. */
export function buildCameraPhoto(): Promise<Uint8Array> {
  const IFD0 = { Make: "Apple", Model: "iPhone 15", DateTime: "2026:09:12 08:41:00" };
  return encodeJpeg(drawLandscape(MORNING, 2016, 1512).withExif({ IFD0 }));
}

/** Gives Suspicious. */
export function buildStrippedPhoto(): Promise<Uint8Array> {
  return encodeJpeg(drawLandscape(DESERT, 1600, 1200));
}

/** Gives Likely AI. */
export function buildCreditedImage(): Promise<Uint8Array> {
  return encodeJpeg(drawLandscape(NIGHT, 1232, 928).withExif({ IFD0: { Artist: "Midjourney" } }));
}

export function buildDocumentImage(width: number, height: number): Promise<Uint8Array> {
  const IFD0 = { Software: "Adobe Firefly" };
  return encodeJpeg(drawLandscape({ ...SUNSET, seed: 4.4 }, width, height).withExif({ IFD0 }));
}

/** Gives AI-generated. The certificate is self-signed, so the signer shows as unverified. */
export async function buildSignedImage(): Promise<Uint8Array> {
  const png = await drawLandscape(SUNSET, 1536, 1024).png({ compressionLevel: 9 }).toBuffer();
  const softwareAgent = { name: "ChatGPT" };
  const digitalSourceType = buildSourceTypeUri("trainedAlgorithmicMedia");
  return buildSignedFile(
    (store) =>
      joinBytes(
        png.subarray(0, PNG_HEADER_LENGTH),
        buildPngChunk("caBX", store),
        png.subarray(PNG_HEADER_LENGTH),
      ),
    {
      claimGenerator: "Traceglass Samples",
      actions: [
        { action: "c2pa.created", softwareAgent, digitalSourceType, when: "2027-01-07T09:30:00Z" },
        { action: "c2pa.color_adjustments", softwareAgent, when: "2027-01-07T09:31:00Z" },
        { action: "c2pa.converted", softwareAgent, when: "2027-01-07T09:32:00Z" },
      ],
      signer: buildCertificate({ organization: "Traceglass Samples" }),
      timestamp: {
        authority: buildCertificate({ extendedKeyUsage: TIMESTAMPING_USAGE }),
        time: "2027-01-07T09:32:00Z",
      },
    },
  );
}
