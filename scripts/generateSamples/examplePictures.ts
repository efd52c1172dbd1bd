import { buildJumbfSegments } from "../../test/builders/buildJpeg";
import { buildSourceTypeUri } from "../../test/builders/buildManifestStore";
import { buildCertificate } from "../../test/builders/buildCertificate";
import { buildSignedFile } from "../../test/builders/buildSignedFile";
import { joinBytes } from "../../test/builders/joinBytes";
import { drawLandscape, type Scene } from "./drawLandscape";

const JPEG_OPTIONS = { quality: 90 };
const START_MARKER_LENGTH = 2;

/** Narrower copies of the envelope, in alternating colours, make its panels. */
function drawBalloon(x: number, y: number, scale: number, colors: string[]): string {
  const envelope = "M-18 118C-42 82-100 48-100-12A100 100 0 0 1 100-12C100 48 42 82 18 118Z";
  const panels = [1, 0.82, 0.54, 0.19].map(
    (width, index) =>
      `<path d="${envelope}" transform="scale(${width} 1)" fill="${colors[index % colors.length]}"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-17 118L-11 146M17 118L11 146" stroke="#2A1638" stroke-width="2"/>
    <rect x="-14" y="144" width="28" height="22" rx="4" fill="#2A1638"/>
    <ellipse cy="126" rx="5" ry="12" fill="#FFE9A8"/>
    ${panels.join("")}
    <path d="${envelope}" fill="url(#shade)"/>
  </g>`;
}

/** Mirrors the landscape below `shoreY`, and adds ripples. */
function drawLake(shoreY: number, color: string): string {
  const ripples = Array.from({ length: 70 }, (_, index) => {
    const depth = (index / 70) ** 1.5;
    const y = shoreY + 4 + depth * (1000 - shoreY);
    return `M${(index * 577) % 1500} ${y}h${40 + depth * 150}`;
  });
  return `<clipPath id="lake"><rect y="${shoreY}" width="1500" height="1000"/></clipPath>
    <g clip-path="url(#lake)">
      <use href="#landscape" transform="translate(0 ${1.5 * shoreY}) scale(1 -0.5)"/>
      <rect width="1500" height="1000" fill="${color}" opacity="0.45"/>
      <path d="${ripples.join("")}" stroke="white" stroke-width="2.5" stroke-linecap="round" opacity="0.16"/>
    </g>`;
}

function drawStars(): string {
  return Array.from({ length: 170 }, (_, index) => {
    const position = `cx="${(index * index * 97) % 1499}" cy="${(index * 211) % 523}"`;
    return `<circle ${position} r="${1 + (index % 5) * 0.35}" fill="white" opacity="0.8"/>`;
  }).join("");
}

/** Vertical rays that rise from a sine curve. */
function drawAuroraBand(baseY: number, phase: number): string {
  const rays = Array.from({ length: 300 }, (_, index) => {
    const x = index * 5;
    const y = baseY + 85 * Math.sin(x / 190 + phase) - x / 9;
    const height = 270 + 50 * Math.sin(x / 47 + phase) + 30 * Math.sin(x / 7.3);
    return `<rect x="${x}" y="${y - height}" width="6" height="${height}" fill="url(#ray)"/>`;
  });
  return `<g filter="url(#blur)">${rays.join("")}</g>`;
}

const BALLOONS: Scene = {
  skyColors: ["#3B2A7A", "#C0508C", "#FA8072", "#FFD08A"],
  ridgeColors: ["#DB7A86", "#AD5682", "#7A3C76", "#4C2860", "#26173F"],
  sun: { x: 1010, y: 490, color: "#FFF0C2" },
  seed: 1.7,
  foregroundMarkup: `<linearGradient id="shade">
      <stop stop-color="#26173F" stop-opacity="0.55"/>
      <stop offset="0.65" stop-color="#26173F" stop-opacity="0"/>
    </linearGradient>
    ${drawBalloon(1290, 400, 0.42, ["#FFD08A", "#C0508C"])}
    ${drawBalloon(250, 250, 0.55, ["#FA8072", "#FFF0C2"])}
    ${drawBalloon(1040, 200, 0.85, ["#35B6B4", "#FFF0C2"])}
    ${drawBalloon(620, 370, 2.1, ["#E8404F", "#FFC93C", "#E8404F", "#FFF0C2"])}`,
};

const AURORA: Scene = {
  skyColors: ["#060E2B", "#0C2C4D", "#1C6A72"],
  ridgeColors: ["#1D5468", "#123A50", "#0A2236"],
  sun: { x: 750, y: 1000, color: "#7CF5C0" },
  seed: 4.1,
  skyMarkup: `<filter id="blur"><feGaussianBlur stdDeviation="5"/></filter>
    <linearGradient id="ray" x2="0" y2="1">
      <stop stop-color="#A45CFF" stop-opacity="0"/>
      <stop offset="0.45" stop-color="#7A7CFF" stop-opacity="0.25"/>
      <stop offset="0.9" stop-color="#5CFFB0" stop-opacity="0.8"/>
      <stop offset="1" stop-color="#5CFFB0" stop-opacity="0"/>
    </linearGradient>
    ${drawStars()}<g opacity="0.5">${drawAuroraBand(330, 3.4)}</g>${drawAuroraBand(450, 0.6)}`,
  // At 1024 px, the sparkle is 48 px wide and 32 px from the corner, where Gemini puts its own.
  foregroundMarkup: `${drawLake(740, "#0C3350")}
    <path transform="translate(1195.3 945.3)" d="M0-25.4Q5.9-5.9 25.4 0Q5.9 5.9 0 25.4Q-5.9 5.9-25.4 0Q-5.9-5.9 0-25.4"
      fill="white" opacity="0.5"/>`,
};

const MOUNTAIN_LAKE: Scene = {
  skyColors: ["#3E97E8", "#9CD0F5", "#F7F4E2"],
  ridgeColors: ["#8FB4D4", "#5C9A9C", "#27614F"],
  sun: { x: 470, y: 270, color: "#FFFBE6" },
  seed: 2.6,
  foregroundMarkup: `${drawLake(730, "#3FA9DC")}
    <g transform="translate(860 850)">
      <path d="M-110 34H120L20 130Z" fill="white" opacity="0.14"/>
      <path d="M-8-330V-22H-140Q-100-200-8-330" fill="#FFFDF6"/>
      <path d="M8-290V-22H125Q105-170 8-290" fill="#FFC93C"/>
      <path d="M0-345V0" stroke="#3A2C2A" stroke-width="6"/>
      <path d="M-150-4H155Q135 34 95 34H-115Q-142 24-150-4" fill="#D9453F"/>
    </g>`,
};

/** Gives AI-generated, from Content Credentials that a self-signed certificate signs. */
export async function buildBalloons(): Promise<Uint8Array> {
  const jpeg = await drawLandscape(BALLOONS, 1440, 1080).jpeg(JPEG_OPTIONS).toBuffer();
  const digitalSourceType = buildSourceTypeUri("trainedAlgorithmicMedia");
  return buildSignedFile(
    (store) =>
      joinBytes(
        jpeg.subarray(0, START_MARKER_LENGTH),
        buildJumbfSegments(store),
        jpeg.subarray(START_MARKER_LENGTH),
      ),
    {
      claimGenerator: "Traceglass Examples",
      actions: [{ action: "c2pa.created", digitalSourceType }],
      signer: buildCertificate({ organization: "Traceglass Examples" }),
    },
  );
}

/** Gives Likely AI with Deep Detection, from the sparkle in its corner. */
export function buildAurora(): Promise<Uint8Array> {
  return drawLandscape(AURORA, 1024, 1024).jpeg(JPEG_OPTIONS).toBuffer();
}

/** Gives No traces. */
export function buildMountainLake(): Promise<Uint8Array> {
  const IFD0 = { Make: "Example", Model: "Camera" };
  return drawLandscape(MOUNTAIN_LAKE, 1440, 1080).withExif({ IFD0 }).jpeg(JPEG_OPTIONS).toBuffer();
}
