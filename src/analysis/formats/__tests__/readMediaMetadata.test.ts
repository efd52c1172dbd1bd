import { buildTiff } from "../../../../test/builders/buildExif";
import { buildGif } from "../../../../test/builders/buildGif";
import { buildJpeg } from "../../../../test/builders/buildJpeg";
import { buildPng } from "../../../../test/builders/buildPng";
import { joinBytes } from "../../../../test/builders/joinBytes";
import { parseBytes } from "../../../../test/parseBytes";

test.each([
  ["an empty file", joinBytes()],
  ["a text file", joinBytes("Shopping list\n".repeat(100))],
  ["a text file that starts like a BMP", joinBytes("BMW service history\n".repeat(100))],
  ["a text file that starts like a QuickTime movie", joinBytes("The free lunch\n".repeat(100))],
  ["a text file that quotes a PDF header", joinBytes("Each file starts with %PDF-1.7\n")],
  ["a JPEG that ends before its frame header", buildJpeg().subarray(0, 40)],
  ["a PNG signature alone", buildPng().subarray(0, 8)],
  ["an image without pixels", buildGif({ width: 0 })],
  ["a TIFF structure without an image", buildTiff({ Make: "Canon" })],
])("rejects %s as unreadable", async (_, bytes) => {
  await expect(parseBytes(bytes)).rejects.toMatchObject({ rejectionCause: "unreadable" });
});

test.each([
  ["JPEG", buildJpeg],
  ["PNG", buildPng],
  ["GIF", buildGif],
])("reads a %s whose download ended inside the image data", async (_, buildImage) => {
  const options = {
    xmp: { "xmp:CreatorTool": "Editor" },
    width: 640,
    height: 480,
    frameData: new Uint8Array(500),
  };

  const { values } = await parseBytes(buildImage(options).subarray(0, -100));

  expect(values).toEqual({ "xmp:CreatorTool": "Editor" });
});
