import { screen, within } from "@testing-library/react-native";
import { PixelRatio } from "react-native";

import { Picture } from "../../src/components/common/Picture";
import { writeTemporaryFile } from "./fakeDeviceState";

/** Replaces view-shot's function. The file describes the view, with the size that iOS renders. */
export async function captureRef(viewRef, { width, height }) {
  const capturedView = screen.UNSAFE_root.find((node) => node.instance === viewRef.current);
  const textElements = within(capturedView).getAllByText(/./, { includeHiddenElements: true });
  return writeTemporaryFile({
    text: textElements.flatMap((element) => element.children).join("\n"),
    pictureCount: capturedView.findAllByType(Picture).length,
    widthPx: width * PixelRatio.get(),
    heightPx: height * PixelRatio.get(),
  });
}
