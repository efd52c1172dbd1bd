import { readdirSync, readFileSync } from "node:fs";

import { expect } from "@playwright/test";
import { createInstance } from "i18next";

function readCatalogue(language) {
  const directory = `src/i18n/locales/${language}`;
  const topics = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, "utf8")));
  return Object.assign({}, ...topics);
}

/** Drives the app as a user does. Controls are found by the catalogue key of their label. */
export class AppPage {
  constructor(page, language) {
    this.page = page;
    const translation = readCatalogue(language);
    const i18n = createInstance();
    i18n.init({ lng: language, resources: { [language]: { translation } } });
    this.t = i18n.t;
  }

  async open(path = "/") {
    await this.page.goto(path);
    await this.page.waitForFunction(
      () => typeof globalThis.traceglass?.usage.getState().remainingFreeChecks === "number",
    );
  }

  /** Runs `task` in the page with the app's stores and services. */
  async runInApp(task, argument) {
    const app = await this.page.evaluateHandle(() => globalThis.traceglass);
    return app.evaluate(task, argument);
  }

  grantPremium(planId = "yearly") {
    return this.runInApp((app, plan) => app.services.purchases.grantPlan(plan), planId);
  }

  setSettings(settings) {
    return this.runInApp((app, state) => app.settings.setState(state), settings);
  }

  async grantPremiumWithoutDeepDetection() {
    await this.grantPremium();
    await this.setSettings({ isDeepDetectionEnabled: false });
  }

  setFakeStore(switches) {
    return this.runInApp((app, state) => app.services.purchases.state.setState(state), switches);
  }

  /**
   * Replaces a method of the app, such as `services.inputs.pickPhotos`, to reach a state that a
   * browser cannot cause. `result` is "pending", "rejected" or the value to resolve to.
   */
  stubMethod(methodPath, result) {
    return this.runInApp(
      (app, [path, stubbedResult]) => {
        const owner = path.slice(0, -1).reduce((parent, name) => parent[name], app);
        owner[path.at(-1)] = async () => {
          if (stubbedResult === "rejected") throw new Error(`${path.join(".")} is stubbed`);
          return stubbedResult === "pending" ? new Promise(() => {}) : stubbedResult;
        };
      },
      [methodPath.split("."), result],
    );
  }

  findText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  findMessage(key, values) {
    return this.findText(this.t(key, values));
  }

  findControl(labelKey, role = "button") {
    return this.page.getByRole(role, { name: this.t(labelKey), exact: true });
  }

  findCheckRow(fileName) {
    return this.page.getByRole("button", { name: `${fileName},` });
  }

  press(labelKey, role) {
    return this.findControl(labelKey, role).click();
  }

  openTab(name) {
    return this.press(`tabs.${name}`, "tab");
  }

  async openPaywall() {
    await this.openTab("settings");
    await this.press("settings.freeTitle");
  }

  /** Selects the plan on the open Paywall, and presses the button that shows its price. */
  async buyPlan(planId) {
    const name = new RegExp(`^${this.t(`paywall.plan.${planId}`)}`);
    await this.page.getByRole("radio", { name }).click();
    await this.page.getByRole("button", { name: "$" }).click();
  }

  openExample(verdict) {
    const name = this.t("home.examples.label", { verdict: this.t(`verdict.${verdict}`) });
    return this.page.getByRole("button", { name }).click();
  }

  /** `file` is a path, an array of paths, or `{ name, bytes }`. */
  async pickFile(file, labelKey = "source.files") {
    const pendingChooser = this.page.waitForEvent("filechooser");
    await this.press(labelKey);
    const chooser = await pendingChooser;
    await chooser.setFiles(
      file.bytes ? { name: file.name, mimeType: "", buffer: Buffer.from(file.bytes) } : file,
    );
  }

  /** In the browser, a drop simulates a share from another app. Each file is `{ name, bytes }`. */
  shareFiles(files) {
    const encodedFiles = files.map(({ name, bytes }) => [
      name,
      Buffer.from(bytes).toString("base64"),
    ]);
    return this.page.evaluate((entries) => {
      const dataTransfer = new DataTransfer();
      for (const [name, base64] of entries) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        dataTransfer.items.add(new File([bytes], name));
      }
      window.dispatchEvent(new DragEvent("drop", { dataTransfer }));
    }, encodedFiles);
  }

  async checkFile(file, labelKey) {
    await this.pickFile(file, labelKey);
    await expect(this.findControl("result.checkAnother")).toBeVisible();
  }

  async pasteImage(png) {
    await this.page.evaluate(async (bytes) => {
      const image = new Blob([bytes], { type: "image/png" });
      await navigator.clipboard.write([new ClipboardItem({ [image.type]: image })]);
    }, Uint8Array.from(png));
    await this.press("source.clipboard");
  }

  async fillHistory(files) {
    for (const file of files) {
      await this.checkFile(file);
      await this.press("result.checkAnother");
    }
  }

  async swipeRow(fileName) {
    const { x, y, width, height } = await this.findCheckRow(fileName).boundingBox();
    await this.page.mouse.move(x + width - 10, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 150, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  /** In the browser, a download replaces the share sheet. */
  async readSharedFile(labelKey) {
    const pendingDownload = this.page.waitForEvent("download");
    await this.press(labelKey);
    return readFileSync(await (await pendingDownload).path());
  }
}
