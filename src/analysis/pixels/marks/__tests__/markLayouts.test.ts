import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import type { MarkLayout, Range } from "../layouts/MarkLayout";
import { MARK_LAYOUTS } from "../layouts/markLayouts";
import { getAspectRatio } from "../outline";
import templates from "../templates.json";
import { detectInJpeg } from "./detectInJpeg";
import { drawTemplate } from "./overlays";

const BACKGROUND = createScenePixels({ width: 1280, height: 720 });
const WHITE_LAYOUTS = MARK_LAYOUTS.filter(({ fill }) => !fill || "opacity" in fill);
const ARBITRARY_POSITION = { corner: "topLeft", marginX: [5, 5], marginY: [7, 7] } as const;

function getMidpoint([min, max]: Range) {
  return (min + max) / 2;
}

function getTypicalBox({ template, position = ARBITRARY_POSITION, ...layout }: MarkLayout) {
  const height = getMidpoint(layout.height) * BACKGROUND.height;
  const width = height * getAspectRatio(template);
  const marginX = height * getMidpoint(position.marginX);
  const marginY = height * getMidpoint(position.marginY);
  const x = position.corner.endsWith("Left") ? marginX : BACKGROUND.width - marginX - width;
  const y = position.corner.startsWith("top") ? marginY : BACKGROUND.height - marginY - height;
  return { x, y, width, height };
}

test.each(WHITE_LAYOUTS)("attributes $template to $productName (layout $#)", async (layout) => {
  const opacity = layout.fill && "opacity" in layout.fill ? getMidpoint(layout.fill.opacity) : 0.6;
  const mark = await drawTemplate(layout.template, getTypicalBox(layout), opacity);

  const evidence = await detectInJpeg([mark], { background: BACKGROUND });

  expect(evidence).toMatchObject([{ detectorName: layout.productName }]);
});

test("uses every template in a layout", () => {
  const usedNames = new Set(MARK_LAYOUTS.map((layout) => layout.template));

  expect(usedNames).toEqual(new Set(Object.keys(templates)));
});
