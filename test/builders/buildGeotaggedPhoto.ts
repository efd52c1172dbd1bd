import { buildJpeg } from "./buildJpeg";

/** Builds the input of a camera photo taken in Arezzo, at 43.468333° N, 11.881667° E. */
export function buildGeotaggedPhoto() {
  const bytes = buildJpeg({
    exif: { Make: "NIKON", Model: "COOLPIX P6000" },
    xmp: {
      "exif:GPSLatitude": "43,28.1N",
      "exif:GPSLongitude": "11,52.9E",
      "photoshop:City": "Arezzo",
    },
  });
  return { name: "DSCN0027.jpg", bytes };
}
