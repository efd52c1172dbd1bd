import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import { openRepository } from "./openRepository";

async function isMatch(checkProperties, searchQuery) {
  const repository = await openRepository([buildCheck(checkProperties)]);
  return (await repository.listCheckIds({ searchQuery })).length > 0;
}

test.each([
  ["English", "The SELLER’s shoes", "seller's"],
  ["Spanish", "Cumpleaños de Óscar", "cumpleanos oscar"],
  ["Portuguese", "Eleicao em Sao Paulo", "ELEIÇÃO"],
  ["French", "Œuvre d’été", "oeuvre ete"],
  ["German", "Große Überschwemmung", "GROSSE uber"],
  ["Italian", "Città perché", "citta"],
  ["Japanese", "東京のｽｸｼｮ画像", "すくしょ"],
  ["Korean", "서울여행사진".normalize("NFD"), "여행"],
  ["Chinese", "微信图片＿２０２７", "图 2027"],
])("finds a file name in %s by another spelling", async (_, fileName, searchQuery) => {
  expect(await isMatch({ fileName }, searchQuery)).toBe(true);
});

test("distinguishes a voiced kana from an unvoiced one", async () => {
  expect(await isMatch({ fileName: "かぎ.jpg" }, "かき")).toBe(false);
});

test("finds words that are spread over the name, the note and the tool", async () => {
  expect(await isMatch({ fileName: "fox.jpg", note: "Seller" }, "seller midj fox")).toBe(true);
});

test("requires every word", async () => {
  expect(await isMatch({ fileName: "fox.jpg" }, "fox zebra")).toBe(false);
});

test.each(["%", "_", "' OR 1 = 1 --"])("treats %s as text", async (searchQuery) => {
  expect(await isMatch({}, searchQuery)).toBe(false);
});

test("does not find the generator that only a size suggests", async () => {
  const evidence = [buildEvidence({ source: "dimensions", detectorName: "Midjourney" })];

  expect(await isMatch({ evidence }, "midjourney")).toBe(false);
});

test.each([
  ["shoes", []],
  ["boots", ["photo"]],
])("after a note changes from shoes to boots, %s finds %j", async (searchQuery, expectedIds) => {
  const repository = await openRepository([buildCheck({ id: "photo", note: "Shoes" })]);

  await repository.saveNote("photo", "Boots");

  expect(await repository.listCheckIds({ searchQuery })).toEqual(expectedIds);
});
