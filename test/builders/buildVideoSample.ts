import { encodeUuid } from "./buildBox";
import { encodeUint32BE, encodeUtf8, joinBytes } from "./joinBytes";

/** Each configuration record declares four-byte NAL unit lengths. */
export const VIDEO_CODECS = {
  "H.264": { sliceHeader: [0x65], seiHeader: [0x06], configuration: [1, 0, 0, 0, 0xff] },
  "H.265": {
    sliceHeader: [0x26, 0x01],
    seiHeader: [0x4e, 0x01],
    configuration: [...new Uint8Array(21), 0x0f],
  },
};

export type VideoCodecName = keyof typeof VIDEO_CODECS;

export interface SeiUserData {
  uuid: string;
  text: string;
}

/** A slice, followed by an SEI unit if `sei` is set. */
export function buildVideoSample(codecName: VideoCodecName, sei?: SeiUserData): Uint8Array {
  const { sliceHeader, seiHeader } = VIDEO_CODECS[codecName];
  const units = [joinBytes(sliceHeader, "slice data")];
  if (sei) units.push(joinBytes(seiHeader, buildUserDataMessage(sei), [0x80]));
  return joinBytes(...units.flatMap((unit) => [encodeUint32BE(unit.length), unit]));
}

function buildUserDataMessage({ uuid, text }: SeiUserData): string {
  const payload = joinBytes(encodeUuid(uuid), encodeUtf8(text));
  const size = [...Array(Math.floor(payload.length / 255)).fill(0xff), payload.length % 255];
  const message = Buffer.from(joinBytes([5], size, payload)).toString("latin1");
  return message.replace(/\0\0(?=[\0-\x03])/g, "\0\0\x03");
}
