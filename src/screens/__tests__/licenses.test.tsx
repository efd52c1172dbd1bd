import { screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "../../../test/app/renderApp";
import dataSources from "../info/dataLicenses.json";
import notices from "../info/licenseNotices.json";

test("every notice has the terms of its licence, not only its name", () => {
  const incompleteNotices = notices.filter(({ text }) => !/warrant/i.test(text));

  expect(incompleteNotices.map(({ name }) => name)).toEqual([]);
});

test("Pretendard's notice has the Open Font License", () => {
  expect(notices.find(({ name }) => name === "pretendard").text).toContain("SIL OPEN FONT LICENSE");
});

test("the Licences page credits the sources of the models and marks", async () => {
  await renderApp({ url: "/licenses" });

  await pressControl("Models and marks", "radio");

  expect(screen.getByText(dataSources[0].repository)).toBeOnTheScreen();
});
