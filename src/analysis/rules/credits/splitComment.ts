import wordClasses from "./wordClasses.json";

export type WordClass = keyof typeof wordClasses | "unknown";

export interface Word {
  text: string;
  wordClass: WordClass;
}

/** The words between two commas. */
export type Phrase = Word[];
export type Sentence = Phrase[];

const CLASSES_BY_WORD = new Map(
  Object.entries(wordClasses).flatMap(([wordClass, lines]) =>
    lines.flatMap((line) => line.split(" ")).map((word) => [word, wordClass as WordClass] as const),
  ),
);
/** Chinese, Japanese and Korean join their words, so a run of those scripts is one word. */
const CJK_RUN = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]+/g;
const CLASSES_BY_PATTERN: [RegExp, WordClass][] = [
  [
    /^(?:で|を使って|によ(?:り|って)|으?로|技术|辅助)?(?:生成|合成|制作|创作|作成|作曲|생성|제작|만든)(?:的?(?:内容|音频|音乐|视频)|されました|しました|됨|되었습니다)?$/,
    "generationVerb",
  ],
  [
    /^(?:[本此该]?(?:内容|音频|音乐|歌曲|视频|图片)?(?:由|使用|通过)|この(?:音声|曲|動画)は)$/,
    "modifier",
  ],
  // A version, a date, an identifier, a URL or a symbol.
  [
    /^(?:v?\d[\d.:/+tz-]*|[\da-f-]{32,36}|\w+-\d[\d.]*|chirp-\S+|eleven_\w+|[^\w\u00c0-\u1fff\u3040-\ud7af]+)$/,
    "modifier",
  ],
  [/^(?:https?:\/\/\S+|[\w.]{1,40}\.(?:ai|com|io)(?:\/\S*)?)$/, "modifier"],
];
/** Makes one word of each fixed expression, and separate words of a colon or a question mark. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[?？](?=\s|$)/g, " ?\n"],
  [/:(?=\s)|：/g, " : "],
  [/(^|\s)(\w{1,20}) ?=/g, "$1$2 : "],
  [/\b(by|using|with) ["“]([^"”]{1,40})["”]/gi, "$1 $2"],
  [/\(c\)/gi, "©"],
  [/’/g, "'"],
  [/\b(?:dall|l)'(?=i)|\bthe (?:help|aid|assistance) of\b/gi, " "],
  [/\btext to (speech|music|video|image)\b/gi, "text-to-$1"],
  [/\bvoice over\b/gi, "voiceover"],
  [/\b(feit|criad|gerad)([oa]) n[oa]\b/gi, "$1$2 em"],
  [/-(?=generated|generiert|created|made|synthesi[sz]ed)/gi, " "],
  [CJK_RUN, " $& "],
];
const SENTENCE_SEPARATOR = /[.!;](?=\s|$)|[\r\n|•()[\]。！（）【】]|\s[-–—·/]{1,2}\s/;
const PHRASE_SEPARATOR = /,\s|[，、]/;

export function splitComment(comment: string): Sentence[] {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    comment,
  );
  return text.split(SENTENCE_SEPARATOR).map((sentence) =>
    sentence
      .split(PHRASE_SEPARATOR)
      .map((phrase) => (phrase.match(/\S+/g) ?? []).map(classifyWord))
      .filter((phrase) => phrase.length > 0),
  );
}

export function hasClass(word: Word | undefined, ...wordClasses: WordClass[]): boolean {
  return word !== undefined && wordClasses.includes(word.wordClass);
}

function classifyWord(text: string): Word {
  const word = text.toLowerCase();
  const wordClass =
    CLASSES_BY_WORD.get(word) ?? CLASSES_BY_PATTERN.find(([pattern]) => pattern.test(word))?.[1];
  return { text, wordClass: wordClass ?? "unknown" };
}
