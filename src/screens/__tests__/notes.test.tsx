import { fireEvent, screen } from "expo-router/testing-library";

import { GENERATED_IMAGE } from "../../../test/app/inputs";
import { failOperations } from "../../../test/app/operations";
import {
  getPathname,
  performAction,
  pickInput,
  pressControl,
  renderApp,
} from "../../../test/app/renderApp";
import { buildCheck } from "../../../test/builders/buildCheck";

const NOTE = "Posted in the town group";

function getNoteInput() {
  return screen.getByPlaceholderText("Where it came from, what was claimed");
}

async function enterNote(text = NOTE) {
  await renderApp({ plan: "yearly" });
  await pickInput(GENERATED_IMAGE);
  await pressControl("Add a note");
  await performAction(() => fireEvent.changeText(getNoteInput(), text));
}

test("a saved note appears on the Result screen", async () => {
  await enterNote();

  await pressControl("Save");

  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test("a failed save is reported and keeps the text", async () => {
  await enterNote();
  failOperations(/^UPDATE/);

  await pressControl("Save");

  expect(screen.getByText(/^Couldn’t save the note/)).toBeOnTheScreen();
  expect(getNoteInput()).toHaveDisplayValue(NOTE);
});

test("a note above the length limit cannot be saved, and says why", async () => {
  await enterNote("x".repeat(2001));

  expect(screen.getByText("Too long: 2,001 of 2,000 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test.each([
  ["Keep editing", /^\/note/],
  ["Discard", /^\/result/],
])("closing with unsaved text and answering %s ends on %s", async (answer, expectedPathname) => {
  await enterNote();

  await pressControl("Close");
  await pressControl(answer);

  expect(getPathname()).toMatch(expectedPathname);
});

test("adding a note opens the Paywall without Premium", async () => {
  await renderApp({ checks: [buildCheck({ id: "photo" })], url: "/result/photo" });

  await pressControl("Add a note");

  expect(getPathname()).toBe("/paywall");
});

test("an existing note can be edited after Premium has ended", async () => {
  await renderApp({ checks: [buildCheck({ id: "photo", note: NOTE })], url: "/result/photo" });

  await pressControl("Note");

  expect(getNoteInput()).toHaveDisplayValue(NOTE);
});
