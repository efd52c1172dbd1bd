import sharp, { type Sharp } from "sharp";

import { encodeVideoCopy } from "./encodeVideoCopy";
import {
  createCaptionLayout,
  createLetterboxLayout,
  createMemeLayout,
  createPairLayout,
} from "./frameLayouts";
import { renderLayout, type CreateLayout } from "./Layout";
import { Random } from "./Random";
import { createChatLayout, createFeedLayout, createStoryLayout } from "./screenLayouts";

/** Returns a file without metadata. */
export type EncodeCopy = (original: Uint8Array) => Promise<Uint8Array>;

const REDUCE_ONLY = { fit: "inside", withoutEnlargement: true } as const;
const REPOST_QUALITY = 88;

/** Each starts from the `chat` copy. Its layout varies with the picture. */
const REPOST_ENCODERS = {
  feed: createLayoutEncoder(createFeedLayout),
  bubble: createLayoutEncoder(createChatLayout),
  story: createLayoutEncoder(createStoryLayout),
  meme: createLayoutEncoder(createMemeLayout),
  mirror: createRepostEncoder(async (picture) => sharp(picture).flop()),
  reduced: createRepostEncoder(async (picture) => sharp(picture).resize(720, 720, REDUCE_ONLY)),
  caption: createLayoutEncoder(createCaptionLayout),
  letterbox: createLayoutEncoder(createLetterboxLayout),
  pair: createLayoutEncoder(createPairLayout),
  crop: createRepostEncoder(cropBothAxes),
} satisfies Record<string, EncodeCopy>;

export const COPY_ENCODERS = {
  lossless: (original) => openImage(original).png({ compressionLevel: 0 }).toBuffer(),
  chat: encodeChatCopy,
  small: (original) =>
    openImage(original).resize(640, 640, REDUCE_ONLY).jpeg({ quality: 70 }).toBuffer(),
  webp: (original) =>
    openImage(original).resize(1280, 1280, REDUCE_ONLY).webp({ quality: 80 }).toBuffer(),
  square: (original) => openImage(original).resize(1080, 1080).jpeg({ quality: 80 }).toBuffer(),
  video: encodeVideoCopy,
  ...REPOST_ENCODERS,
} satisfies Record<string, EncodeCopy>;

export type CopyName = keyof typeof COPY_ENCODERS;

function openImage(original: Uint8Array): Sharp {
  // Converting the colour profile would change the pixels.
  return sharp(original, { autoOrient: true, ignoreIcc: true, failOn: "none" });
}

function encodeChatCopy(original: Uint8Array): Promise<Uint8Array> {
  return openImage(original).resize(1280, 1280, REDUCE_ONLY).jpeg({ quality: 80 }).toBuffer();
}

function createRepostEncoder(editPicture: (picture: Uint8Array) => Promise<Sharp>): EncodeCopy {
  return async (original) => {
    const repost = await editPicture(await encodeChatCopy(original));
    return repost.jpeg({ quality: REPOST_QUALITY }).toBuffer();
  };
}

function createLayoutEncoder(createLayout: CreateLayout): EncodeCopy {
  return createRepostEncoder(async (picture) => {
    const { width, height } = await sharp(picture).metadata();
    return renderLayout(picture, createLayout({ width, height }, new Random(picture)));
  });
}

/** Keeps 70% to 97% of each side, at any offset. */
async function cropBothAxes(picture: Uint8Array): Promise<Sharp> {
  const random = new Random(picture);
  const size = await sharp(picture).metadata();
  const width = Math.round(size.width * random.pickNumber(0.7, 0.97));
  const height = Math.round(size.height * random.pickNumber(0.7, 0.97));
  const left = random.pickInteger(0, size.width - width);
  const top = random.pickInteger(0, size.height - height);
  return sharp(picture).extract({ left, top, width, height });
}
