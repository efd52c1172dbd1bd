import { buildPdfFile } from "../../test/builders/buildPdfFile";
import { buildDocumentImage } from "./imageSamples";

const IMAGE_WIDTH = 1200;
const IMAGE_HEIGHT = 800;

function drawHeader(title: string, subtitle: string): string {
  return `0.13 0.08 0.23 rg 0 612 612 180 re f
    1 g BT /Title 34 Tf 54 690 Td (${title}) Tj /Body 15 Tf 0 -34 Td (${subtitle}) Tj ET`;
}

/** Gives AI-generated, from the image on page 2. */
export async function buildPressKit(): Promise<Uint8Array> {
  const jpeg = await buildDocumentImage(IMAGE_WIDTH, IMAGE_HEIGHT);
  const imageEntries = `/Subtype /Image /Filter /DCTDecode /ColorSpace /DeviceRGB
    /BitsPerComponent 8 /Width ${IMAGE_WIDTH} /Height ${IMAGE_HEIGHT}`;
  const imageOperators = "q 504 0 0 336 54 222 cm /Photo Do Q";
  return buildPdfFile({
    1: "<< /Type /Catalog /Pages 2 0 R >>",
    2: `<< /Type /Pages /Count 2 /Kids [3 0 R 4 0 R] /MediaBox [0 0 612 792]
      /Resources << /XObject << /Photo 7 0 R >> /Font << /Title 8 0 R /Body 9 0 R >> >> >>`,
    3: "<< /Type /Page /Parent 2 0 R /Contents 5 0 R >>",
    4: "<< /Type /Page /Parent 2 0 R /Contents 6 0 R >>",
    5: { entries: "", data: drawHeader("Ridge Lodge", "Press kit for the winter season") },
    6: {
      entries: "",
      data: `${drawHeader("The view", "Sunset from the terrace")} ${imageOperators}`,
    },
    7: { entries: imageEntries, data: jpeg },
    8: "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>",
    9: "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  });
}
