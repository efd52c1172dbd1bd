import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { listCachedFileUris, writeFile } from "./mockNativeModules";
import { createNativePrintingService } from "../printingService";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  printToFileAsync.mockImplementation(async () =>
    writeFile("file:///mock/cache/Print/1.pdf", "%PDF"),
  );
});

test("returns the bytes of the PDF", async () => {
  const pdf = await createNativePrintingService().renderPdf("<p>Report</p>");

  expect(String.fromCharCode(...pdf)).toBe("%PDF");
});

test("leaves no file in the cache", async () => {
  await createNativePrintingService().renderPdf("<p>Report</p>");

  expect(listCachedFileUris()).toEqual([]);
});

test("adds an @page margin on Android only", async () => {
  await createNativePrintingService().renderPdf("<p>Report</p>");

  const [{ html }] = printToFileAsync.mock.calls[0];
  expect(html.includes("@page")).toBe(Platform.OS === "android");
});
