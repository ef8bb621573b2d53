import type { KeySentence } from '../../../models/ai-run.ts';
import { joinLines } from '../text/join-lines.ts';
import { removePageMargins } from '../text/remove-page-margins.ts';
import { splitSentences } from '../text/split-sentences.ts';
import { selectContractClauses } from './contract-clauses.ts';
import { selectSalientSentences } from './salient-sentences.ts';

export const MAX_SUMMARY_WORD_COUNT = 150;

/** Returns the extractive summary. Each sentence has the number of the page on which it starts. */
export function selectKeySentences(pageTexts: string[]): KeySentence[] {
  const joinedText = joinLines(removePageMargins(pageTexts));
  const sentences = splitSentences(joinedText.text);
  const selection =
    selectContractClauses(sentences, MAX_SUMMARY_WORD_COUNT) ??
    selectSalientSentences(sentences, MAX_SUMMARY_WORD_COUNT).map((sentence) => ({ ...sentence, topic: null }));
  return selection.map(({ text, topic, offset }) => ({
    // The blank of a form can be wider than a phone screen.
    text: text.replace(/_{4,}/g, '___'),
    topic,
    pageNumber: joinedText.getPageNumber(offset),
  }));
}
