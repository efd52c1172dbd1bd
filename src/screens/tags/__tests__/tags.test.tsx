import { setStringAsync } from "expo-clipboard";
import { fireEvent, screen } from "expo-router/testing-library";

import { listTemporaryFiles } from "../../../../test/app/fakeDeviceState";
import { STRIPPED_PHOTO } from "../../../../test/app/inputs";
import { failOperations } from "../../../../test/app/operations";
import {
  checkFiles,
  getPathname,
  performAction,
  pickInput,
  pressControl,
  renderApp,
} from "../../../../test/app/renderApp";
import { buildCheck } from "../../../../test/builders/buildCheck";
import { buildGeotaggedPhoto } from "../../../../test/builders/buildGeotaggedPhoto";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const PHOTO = buildGeotaggedPhoto();

test("needs Premium", async () => {
  await renderApp({ url: "/tags/saved", checks: [buildCheck({ id: "saved" })] });

  expect(getPathname()).toBe("/paywall");
});

describe("with the file open", () => {
  beforeEach(async () => {
    await renderApp({ plan: "yearly" });
    await pickInput(PHOTO);
    await pressControl("See full report");
    await pressControl(/^All (\d+ )?tags$/);
  });

  function searchTags(query) {
    const field = screen.getByPlaceholderText(/^Search \d+ tags$/);
    return performAction(() => fireEvent.changeText(field, query));
  }

  test.each(["model", "coolpix", "EXIF P6000"])("the query %j finds one tag", async (query) => {
    await searchTags(query);

    expect(screen.getByText("EXIF · 1")).toBeOnTheScreen();
    expect(screen.getByText("COOLPIX P6000")).toBeOnTheScreen();
  });

  test("a query without a match says so", async () => {
    await searchTags("(.*");

    expect(screen.getByText("No tag matches")).toBeOnTheScreen();
  });

  test("copying the list leaves out the location", async () => {
    await pressControl("Copy these tags");

    const [text] = setStringAsync.mock.lastCall;
    expect(text).toContain("EXIF › Model: COOLPIX P6000");
    expect(text).not.toMatch(/Arezzo|GPS/);
  });
});

describe("for a check from History", () => {
  beforeEach(async () => {
    await renderApp({ plan: "yearly" });
    await checkFiles(PHOTO);
    await pressControl(/DSCN0027/);
    await pressControl("See full report");
    await pressControl("Location and all tags");
  });

  test("the same file shows its location", async () => {
    await pickInput(PHOTO, "Files");

    expect(await screen.findByText("43.468333, 11.881667")).toBeOnTheScreen();
  });

  test("another file is refused", async () => {
    await pickInput(STRIPPED_PHOTO, "Files");

    expect(screen.getByText("That isn’t the file that was checked.")).toBeOnTheScreen();
  });

  test("a picker failure is reported", async () => {
    failOperations(/pickPhotos/);

    await pickInput(PHOTO);

    expect(screen.getByText(/^Couldn’t open the file/)).toBeOnTheScreen();
  });

  test("leaving deletes the copies", async () => {
    await pickInput(STRIPPED_PHOTO);
    await pickInput(PHOTO);

    await pressControl("Back");

    expect(listTemporaryFiles()).toEqual([]);
  });
});
