import { AlphaType, ColorType, ImageFormat, Skia } from "@shopify/react-native-skia";
import { Directory, File, Paths } from "expo-file-system";

import { FileAccess } from "../../modules/file-access";
import type { RgbaImage } from "../analysis/pixels/types";
import {
  PREVIEW_BACKGROUND_COLOR,
  THUMBNAIL_MAX_SIDE,
  type ThumbnailService,
} from "../services/ThumbnailService";
import { allocateTemporaryFile } from "./files/temporaryFiles";

const JPEG_QUALITY = 88;

// expo-image-manipulator decodes at full size, and expo-image's loader caches on disk.
async function createImagePreview(uri: string, maxSide = THUMBNAIL_MAX_SIDE): Promise<string> {
  const preview = allocateTemporaryFile(".jpg");
  await FileAccess.writePreview(uri, preview.uri, maxSide);
  return preview.uri;
}

async function writePreview(pixels: RgbaImage): Promise<string> {
  const preview = allocateTemporaryFile(".jpg");
  preview.write(encodeBase64Jpeg(pixels), { encoding: "base64" });
  return preview.uri;
}

function encodeBase64Jpeg({ data, width, height }: RgbaImage): string {
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const skiaData = Skia.Data.fromBytes(data);
  const image = Skia.Image.MakeImage(imageInfo, skiaData, width * 4);
  const surface = Skia.Surface.Make(width, height);
  if (!image || !surface) throw new Error(`Skia could not allocate ${width} × ${height} pixels`);

  surface.getCanvas().clear(Skia.Color(PREVIEW_BACKGROUND_COLOR));
  surface.getCanvas().drawImage(image, 0, 0);
  const opaqueImage = surface.makeImageSnapshot();
  const base64 = opaqueImage.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  for (const resource of [opaqueImage, surface, image, skiaData]) resource.dispose();
  return base64;
}

export function createNativeThumbnailService(): ThumbnailService {
  const directory = new Directory(Paths.document, "thumbnails");

  return {
    createImagePreview,
    writePreview,
    encodeDataUri: async (pixels) => `data:image/jpeg;base64,${encodeBase64Jpeg(pixels)}`,
    async saveThumbnail(previewUri, thumbnailPath) {
      directory.create({ idempotent: true });
      await new File(previewUri).copy(new File(directory, thumbnailPath), { overwrite: true });
    },
    getThumbnailUri: (thumbnailPath) => Paths.join(directory, thumbnailPath),
    async listThumbnailPaths() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async deleteThumbnails(thumbnailPaths) {
      for (const thumbnailPath of thumbnailPaths) {
        const file = new File(directory, thumbnailPath);
        if (file.exists) file.delete();
      }
    },
  };
}
