import {
  type Credit,
  type CreditRelation,
  isDescriptor,
  isProductionNote,
  parseCredit,
} from "./parseCredit";
import { hasClass, type Phrase, type Sentence, splitComment } from "./splitComment";

/** The part of a comment that a credit covers. */
export type CreditExtent =
  /** The comment says nothing else. */
  | "whole"
  /** The credit is a statement of its own inside other text. */
  | "statement"
  /** The words of a credit stand in a sentence that can be about other media. */
  | "mention";

export interface CreditedName {
  name: string;
  relation: CreditRelation;
  extent: CreditExtent;
}

interface CommentSummary {
  /** The phrases that hold more than a version, a date or a URL. */
  substantivePhrases: Phrase[];
  /** Those of them that are no production notes. */
  unrelatedPhrases: Phrase[];
  isDiscussion: boolean;
}

const MAX_NAME_WORD_COUNT = 5;
/** A longer phrase is prose. */
const MAX_PHRASE_WORD_COUNT = 24;
/** As in "Bedtime story. AI-generated voice." A comment with more phrases can list topics. */
const MAX_CAPTION_PHRASE_COUNT = 2;

/**
 * Lists each run of words that `comment` would credit if the run were the name of a tool. It knows
 * no tool: the signature rules decide which runs are names.
 */
export function listCreditedNames(comment: string): CreditedName[] {
  const sentences = splitComment(comment);
  const summary = summarizeComment(sentences.flat());
  const names: CreditedName[] = [];
  for (const sentence of sentences) {
    for (const phrase of sentence) {
      if (phrase.length > MAX_PHRASE_WORD_COUNT) continue;
      if (phrase.some((word) => hasClass(word, "negation"))) continue;
      for (const { name, credit } of listCredits(phrase)) {
        const extent = getExtent(credit, phrase, sentence, summary);
        if (extent) names.push({ name, relation: credit.relation, extent });
      }
    }
  }
  return names;
}

function summarizeComment(phrases: Phrase[]): CommentSummary {
  const substantivePhrases = phrases.filter((phrase) => !phrase.every(isDescriptor));
  return {
    substantivePhrases,
    unrelatedPhrases: substantivePhrases.filter((phrase) => !isProductionNote(phrase)),
    isDiscussion: phrases.flat().some((word) => hasClass(word, "discussionTerm")),
  };
}

function listCredits(phrase: Phrase): { name: string; credit: Credit }[] {
  const credits = [];
  for (let startIndex = 0; startIndex < phrase.length; startIndex++) {
    const maxEndIndex = Math.min(startIndex + MAX_NAME_WORD_COUNT, phrase.length);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const credit = parseCredit(phrase.slice(0, startIndex), phrase.slice(endIndex));
      if (!credit) continue;
      const words = phrase.slice(startIndex, endIndex).map(({ text }) => text);
      credits.push({ name: words.join(" "), credit });
    }
  }
  return credits;
}

/** Returns null for prose about a tool. */
function getExtent(
  credit: Credit,
  phrase: Phrase,
  sentence: Sentence,
  { substantivePhrases, unrelatedPhrases, isDiscussion }: CommentSummary,
): CreditExtent | null {
  const isOnlyPhraseOf = (phrases: Phrase[]): boolean => phrases.every((other) => other === phrase);
  if (credit.otherText === "none" && isOnlyPhraseOf(substantivePhrases)) return "whole";

  if (credit.isNounPhrase) {
    const isCaption =
      credit.relation === "tool" &&
      sentence.length === 1 &&
      substantivePhrases.length <= MAX_CAPTION_PHRASE_COUNT;
    return !isDiscussion && (isCaption || isOnlyPhraseOf(unrelatedPhrases)) ? "statement" : null;
  }
  const nextPhrase = sentence[sentence.indexOf(phrase) + 1];
  const isProse = credit.otherText === "prose" || (nextPhrase && !isProductionNote(nextPhrase));
  if (isProse) return isDiscussion ? null : "mention";
  const isPlainCredit = credit.hasSubject && credit.otherText === "none";
  return isDiscussion && !isPlainCredit ? "mention" : "statement";
}
