import sharp from "sharp";

import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import templates from "../../../../../training/marks/templates.json";
import { MARK_LAYOUTS, type MarkLayout, type Range } from "../markLayouts";
import { detectInFrames, encodeJpeg } from "./detectInJpeg";
import { drawTemplate } from "./overlays";

const BACKGROUND = createScenePixels({ width: 1280, height: 720 });
const WHITE_LAYOUTS = MARK_LAYOUTS.filter(
  ({ fill, isAnimated }) => !isAnimated && (!fill || "opacity" in fill),
);
const ARBITRARY_POSITION = { corner: "topLeft", marginX: [5, 5], marginY: [7, 7] } as const;

function getMidpoint([min, max]: Range) {
  return (min + max) / 2;
}

function getTypicalBox({ template, position = ARBITRARY_POSITION, ...layout }: MarkLayout) {
  const height = getMidpoint(layout.height) * BACKGROUND.height;
  const rows = templates[template];
  const width = (height * (rows[0].length - 2)) / (rows.length - 2);
  const marginX = height * getMidpoint(position.marginX);
  const marginY = height * getMidpoint(position.marginY);
  const x = position.corner.endsWith("Left") ? marginX : BACKGROUND.width - marginX - width;
  const y = position.corner.startsWith("top") ? marginY : BACKGROUND.height - marginY - height;
  return { x, y, width, height };
}

describe.each([false, true])("with isMirrored %s", (isMirrored) => {
  test.each(WHITE_LAYOUTS)("attributes $template to $productName (layout $#)", async (layout) => {
    const opacity =
      layout.fill && "opacity" in layout.fill ? getMidpoint(layout.fill.opacity) : 0.6;
    const mark = await drawTemplate(layout.template, getTypicalBox(layout), opacity);
    const jpeg = await sharp(await encodeJpeg([mark], BACKGROUND))
      .flop(isMirrored)
      .toBuffer();

    const scores = await detectInFrames([jpeg]);

    expect(scores).toContainEqual(
      expect.objectContaining({ detectorName: layout.productName, isMirrored }),
    );
  });
});

test("uses every template in a layout", () => {
  const usedNames = new Set(MARK_LAYOUTS.map((layout) => layout.template));

  expect(usedNames).toEqual(new Set(Object.keys(templates)));
});
