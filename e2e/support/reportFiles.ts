import sharp from "sharp";

import { buildXmp } from "../../test/builders/buildXmp";

const EXIF = {
  IFD0: {
    Make: "NIKON",
    Model: "COOLPIX P6000",
    Software: "Nikon Transfer 1.1",
    Artist: "Ana Ruiz",
    ImageDescription: "Morning over the hills",
  },
  IFD2: {
    DateTimeOriginal: "2008:10:22 16:44:01",
    ExposureTime: "1/148",
    FNumber: "41/10",
    ISOSpeedRatings: "64",
    FocalLength: "6/1",
  },
  IFD3: {
    GPSLatitudeRef: "N",
    GPSLatitude: "43/1 28/1 639/100",
    GPSLongitudeRef: "E",
    GPSLongitude: "11/1 52/1 5345/100",
  },
};

/** Encodes `input` as a JPEG with a camera's tags, a position and `historyLength` XMP edits. */
export function buildTaggedPhoto(input, historyLength = 1) {
  const history = Array.from({ length: historyLength }, () => ({ "stEvt:action": "saved" }));
  const xmp = buildXmp({ "xmp:Rating": "0", "xmpMM:History": history });
  return sharp(input).withExif(EXIF).withXmp(Buffer.from(xmp).toString()).jpeg().toBuffer();
}

/** The link's label holds the tag count, which depends on the encoder. */
export function findTagsLink(app) {
  const label = app.t("details.showTags", { count: 99 }).replace(/[()]/g, "\\$&");
  return app.page.getByRole("button", { name: new RegExp(label.replace("99", "\\d+")) });
}
