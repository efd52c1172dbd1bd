import { analyzeBytes } from "../../../test/analyzeBytes";
import { buildBox } from "../../../test/builders/buildBox";
import { buildJpeg, buildJpegSegment } from "../../../test/builders/buildJpeg";
import { buildMp4 } from "../../../test/builders/buildMp4";
import { buildSignedFile } from "../../../test/builders/buildSignedFile";
import { encodeUint16BE, encodeUint32BE, joinBytes } from "../../../test/builders/joinBytes";
import { overwriteText } from "../../../test/builders/overwriteText";
import { getCredentialsState } from "../c2pa/credentialsState";

const LATITUDE = "latitude".repeat(3);
const LONGITUDE = "longitud".repeat(3);
const COORDINATES = LATITUDE + LONGITUDE;

function encodeEntry(tag, type, count, value) {
  return joinBytes(
    encodeUint16BE(tag),
    encodeUint16BE(type),
    encodeUint32BE(count),
    encodeUint32BE(value),
  );
}

const GPS_SEGMENT = buildJpegSegment(
  "APP1",
  joinBytes("Exif\0\0MM\0*", encodeUint32BE(8)),
  joinBytes(encodeUint16BE(1), encodeEntry(0x8825, 4, 1, 26), encodeUint32BE(0)),
  joinBytes(
    encodeUint16BE(2),
    encodeEntry(2, 5, 3, 56),
    encodeEntry(4, 5, 3, 80),
    encodeUint32BE(0),
  ),
  COORDINATES,
);

function buildGeotaggedJpeg(options = {}) {
  const embedStore = (manifestStore) =>
    buildJpeg({ manifestStore, segments: [GPS_SEGMENT], scanData: "pixels" });
  return buildSignedFile(embedStore, { claimGenerator: "Camera", ...options });
}

function zeroText(bytes, text) {
  return overwriteText(bytes, text, "\0".repeat(text.length));
}

async function readState(bytes) {
  return getCredentialsState((await analyzeBytes(bytes)).credentials);
}

test("zeroed coordinates give location_removed", async () => {
  expect(await readState(zeroText(buildGeotaggedJpeg(), COORDINATES))).toBe("location_removed");
});

test("a removed location is no evidence", async () => {
  const { evidence } = await analyzeBytes(zeroText(buildGeotaggedJpeg(), COORDINATES));

  expect(evidence.filter(({ source }) => source === "c2pa")).toEqual([]);
});

test.each(["free", "\0\0\0\0"])(
  "a zeroed MP4 location of type %j gives location_removed",
  async (type) => {
    const location = "\0\x12\x15\xc7+48.8577+002.2950/";
    const movieBoxes = [buildBox("udta", buildBox("©xyz", location))];
    const mp4 = buildSignedFile((manifestStore) => buildMp4({ manifestStore, movieBoxes }));

    const redactedMp4 = overwriteText(zeroText(mp4, location), "©xyz", type);

    expect(await readState(redactedMp4)).toBe("location_removed");
  },
);

test("a zeroed latitude alone gives changed", async () => {
  expect(await readState(zeroText(buildGeotaggedJpeg(), LATITUDE))).toBe("changed");
});

test("zeroed coordinates outside the hash give changed for other pixels", async () => {
  const jpeg = buildGeotaggedJpeg({ excludedBytes: joinBytes(COORDINATES) });

  const forgery = overwriteText(zeroText(jpeg, COORDINATES), "pixels", "forged");

  expect(await readState(forgery)).toBe("changed");
});

test("zeroed coordinates give changed if the store has moved", async () => {
  const jpeg = zeroText(buildGeotaggedJpeg(), COORDINATES);

  const forgery = joinBytes(
    jpeg.subarray(0, 2),
    buildJpegSegment("COM", "added"),
    jpeg.subarray(2),
  );

  expect(await readState(forgery)).toBe("changed");
});

test("zeroed coordinates give invalid if the signature fails", async () => {
  const jpeg = zeroText(buildGeotaggedJpeg(), COORDINATES);

  expect(await readState(overwriteText(jpeg, "Camera", "Forger"))).toBe("invalid");
});
