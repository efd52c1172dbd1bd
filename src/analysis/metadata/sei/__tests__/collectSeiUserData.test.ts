import { buildMp4 } from "../../../../../test/builders/buildMp4";
import { parseMedia } from "../../../../../test/parseMedia";

const UUID = "11111111-2222-3333-4444-555555555555";

test.each(["H.264", "H.265"])("reads %s user data after the slices", async (codecName) => {
  const { fields } = await parseMedia(
    buildMp4({ codecName, sei: { uuid: UUID, text: "encoder" } }),
  );

  expect(fields).toMatchObject([{ block: `${codecName} SEI`, key: UUID, value: "encoder" }]);
});

test("reads the first sample of a fragmented movie", async () => {
  const mp4 = buildMp4({ fragmentCount: 2, sei: { uuid: UUID, text: "encoder" } });

  expect((await parseMedia(mp4)).values).toEqual({ [UUID]: "encoder" });
});

test("reads a payload of more than 255 bytes", async () => {
  const text = "x".repeat(600);

  expect((await parseMedia(buildMp4({ sei: { uuid: UUID, text } }))).values).toEqual({
    [UUID]: text,
  });
});

test("removes emulation prevention bytes", async () => {
  const uuid = "11000001-0000-0000-4444-555555555555";

  const { values } = await parseMedia(buildMp4({ sei: { uuid, text: "encoder" } }));

  expect(values).toEqual({ [uuid]: "encoder" });
});

test("ignores binary user data", async () => {
  expect((await parseMedia(buildMp4({ sei: { uuid: UUID, text: "\x01\x02" } }))).fields).toEqual(
    [],
  );
});
