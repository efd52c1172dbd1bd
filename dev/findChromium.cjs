const { existsSync } = require("node:fs");
const path = require("node:path");

module.exports = function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, "chromium")).find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
};
