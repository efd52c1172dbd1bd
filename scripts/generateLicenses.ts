import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const OUTPUT_PATH = "src/screens/info/licenseNotices.json";

/** Build tools that libraries list as dependencies. None of their code ships. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime$)|@expo\/(?!vector-icons|metro-runtime|log-box|ui)|@jest\/|@react-native\/(?!virtualized-lists|assets-registry|normalize-colors|js-polyfills)|@testing-library\/|@types\/|babel-|metro|hermes-compiler$|lightningcss|patch-package$|react-devtools|yargs$|tinyglobby$)/;

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

interface PackageManifest {
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

const TRUST_LIST_NOTICE: LicenseNotice = {
  name: "C2PA Trust Lists",
  license: "CC-BY-4.0",
  text: "The names and public keys of the trust anchors are extracted from the C2PA Trust List and the C2PA TSA Trust List, by the Coalition for Content Provenance and Authenticity (github.com/c2pa-org/conformance-public), under the Creative Commons Attribution 4.0 licence (creativecommons.org/licenses/by/4.0).",
};

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
}

function readNotice(name: string, directory: string): LicenseNotice {
  const { license = "See the package", author } = readManifest(directory);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e(\.\w+)?$/i.test(entry));
  const authorName = typeof author === "string" ? author : author?.name;
  const text = fileName
    ? readFileSync(path.join(directory, fileName), "utf8")
    : `${license} licence. Copyright ${authorName ?? `the ${name} authors`}.`;
  // Licence files are wrapped for a terminal, and the app wraps them again.
  const paragraphs = text.trim().split(/\s*\n\s*\n\s*/);
  return { name, license, text: paragraphs.map((part) => part.replace(/\s+/g, " ")).join("\n\n") };
}

function collectNotices(directory: string, notices: Map<string, LicenseNotice>): void {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (notices.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const searchPaths = createRequire(path.resolve(directory, "package.json")).resolve.paths(
      `${name}/`,
    );
    const packageDirectory = searchPaths?.map((parent) => path.join(parent, name)).find(existsSync);
    if (!packageDirectory) throw new Error(`Dependency ${name} of ${directory} is not installed`);
    notices.set(name, readNotice(name, packageDirectory));
    collectNotices(packageDirectory, notices);
  }
}

const notices = new Map([[TRUST_LIST_NOTICE.name, TRUST_LIST_NOTICE]]);
collectNotices(".", notices);
const sortedNotices = [...notices.values()].sort((a, b) => a.name.localeCompare(b.name, "en"));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortedNotices, null, 2)}\n`);
console.log(`Wrote ${sortedNotices.length} notices to ${OUTPUT_PATH}`);
