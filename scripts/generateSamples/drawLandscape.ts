import sharp, { type Sharp } from "sharp";

const VIEW_WIDTH = 1500;
const VIEW_HEIGHT = 1000;
const FIRST_RIDGE_Y = 520;
const RIDGE_SPACING = 92;
const RIDGE_STEP_WIDTH = 10;
const TREE_COUNT = 46;

export interface Scene {
  /** From the top of the sky to the horizon. */
  skyColors: string[];
  /** From the farthest ridge to the nearest. */
  ridgeColors: string[];
  sun: { x: number; y: number; color: string };
  /** Selects the shape of the ridges. */
  seed: number;
  /** SVG that is drawn behind the ridges. */
  skyMarkup?: string;
  /** SVG that is drawn last. It can refer to everything behind it as `#landscape`. */
  foregroundMarkup?: string;
}

export function drawLandscape(scene: Scene, width: number, height: number): Sharp {
  const { skyColors, ridgeColors, sun, skyMarkup = "", foregroundMarkup = "" } = scene;
  const stops = skyColors.map(
    (color, index) =>
      `<stop offset="${(0.62 * index) / (skyColors.length - 1)}" stop-color="${color}"/>`,
  );
  const sunCircle = `cx="${sun.x}" cy="${sun.y}" fill="${sun.color}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1">${stops.join("")}</linearGradient>
    <g id="landscape">
    <rect width="${VIEW_WIDTH}" height="${VIEW_HEIGHT}" fill="url(#sky)"/>
    <circle ${sunCircle} r="215" opacity="0.08"/>
    <circle ${sunCircle} r="155" opacity="0.14"/>
    <circle ${sunCircle} r="104"/>
    ${skyMarkup}
    ${ridgeColors.map((color, index) => `<path fill="${color}" d="${buildRidgePath(scene, index)}"/>`).join("")}
    <path fill="${ridgeColors.at(-1)}" d="${buildForestPath(scene)}"/>
    </g>
    ${foregroundMarkup}
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

/** Sums sine waves. Folding the longest one gives the peaks. */
function computeRidgeY({ seed }: Scene, ridgeIndex: number, x: number): number {
  const phase = seed + ridgeIndex * 2.4;
  const relief =
    1.7 * Math.abs(Math.sin(x / 230 + phase)) +
    0.28 * Math.sin(x / 61 + phase * 3) +
    0.09 * Math.sin(x / 19 + phase * 7);
  const amplitude = 92 - ridgeIndex * 15;
  return FIRST_RIDGE_Y + ridgeIndex * RIDGE_SPACING + amplitude * (relief - 1.1);
}

function buildRidgePath(scene: Scene, ridgeIndex: number): string {
  let path = `M0 ${VIEW_HEIGHT}`;
  for (let x = 0; x <= VIEW_WIDTH; x += RIDGE_STEP_WIDTH) {
    path += `L${x} ${computeRidgeY(scene, ridgeIndex, x)}`;
  }
  return `${path}V${VIEW_HEIGHT}Z`;
}

/** Places pines on the nearest ridge, tallest at the left and right edges. */
function buildForestPath(scene: Scene): string {
  let path = "";
  for (let index = 0; index < TREE_COUNT; index++) {
    const x = (VIEW_WIDTH * index) / (TREE_COUNT - 1) + 12 * Math.sin(index * 5 + scene.seed);
    const edgeProximity = Math.abs((2 * x) / VIEW_WIDTH - 1) ** 2;
    const tierHeight = edgeProximity * (58 + 20 * Math.sin(index * 2.3 + scene.seed));
    const groundY = computeRidgeY(scene, scene.ridgeColors.length - 1, x) + 10;
    for (let tier = 0; tier < 5; tier++) {
      const halfWidth = tierHeight * (0.62 - tier * 0.1);
      const baseY = groundY - tier * tierHeight * 0.45;
      path += `M${x - halfWidth} ${baseY}l${halfWidth} ${-tierHeight}l${halfWidth} ${tierHeight}Z`;
    }
  }
  return path;
}
