import { tokenizeText } from '../../../text-processing/tokenize-text.ts';
import { splitWords, type Sentence } from '../text/split-sentences.ts';

interface Candidate {
  sentence: Sentence;
  wordCount: number;
  score: number;
}

/** Most shorter words are function words, in Ukrainian and in English. */
const MIN_CONTENT_WORD_LENGTH = 4;
const MIN_SENTENCE_WORD_COUNT = 6;
/** The index of the sentence that has half the weight of the first one. */
const HALF_WEIGHT_SENTENCE_INDEX = 20;
/** The opening sentences state the topic and give the later ones their context, so they get this share of the words. */
const OPENING_FRACTION = 0.5;

function listContentTerms(text: string): string[] {
  const contentTokens = tokenizeText(text).filter(({ word }) => word.length >= MIN_CONTENT_WORD_LENGTH);
  return [...new Set(contentTokens.map(({ term }) => term))];
}

function scoreSentences(sentences: Sentence[]): Candidate[] {
  const entries = sentences.map((sentence) => ({ sentence, terms: listContentTerms(sentence.text) }));
  const countByTerm = new Map<string, number>();
  for (const { terms } of entries) {
    terms.forEach((term) => countByTerm.set(term, (countByTerm.get(term) ?? 0) + 1));
  }

  return entries.map(({ sentence, terms }, index) => {
    const wordCount = splitWords(sentence.text).length;
    const termWeight = terms.reduce((sum, term) => sum + Math.log1p(countByTerm.get(term) ?? 0), 0);
    const positionWeight = 1 / (1 + index / HALF_WEIGHT_SENTENCE_INDEX);
    return { sentence, wordCount, score: (positionWeight * termWeight) / wordCount };
  });
}

function selectLeadingText(sentences: Sentence[], maxWordCount: number): Sentence[] {
  const selection: Sentence[] = [];
  let remainingWordCount = maxWordCount;
  for (const sentence of sentences) {
    const words = splitWords(sentence.text);
    if (words.length > remainingWordCount) {
      const text = `${words.slice(0, remainingWordCount).join(' ')}…`;
      return remainingWordCount > 0 ? [...selection, { ...sentence, text }] : selection;
    }
    selection.push(sentence);
    remainingWordCount -= words.length;
  }
  return selection;
}

/** Selects the opening, then early sentences that are dense in frequent terms. Returns them in document order. */
export function selectSalientSentences(sentences: Sentence[], maxWordCount: number): Sentence[] {
  const allCandidates = scoreSentences(sentences);
  const candidates = allCandidates.filter(
    ({ sentence, wordCount }) =>
      wordCount >= MIN_SENTENCE_WORD_COUNT && wordCount <= maxWordCount && /[.!?]["»”)]?$/.test(sentence.text),
  );
  // A form or a table has no full sentences, and a short document needs no selection.
  if (candidates.length === 0 || allCandidates.reduce((sum, { wordCount }) => sum + wordCount, 0) <= maxWordCount) {
    return selectLeadingText(sentences, maxWordCount);
  }

  const selectionByText = new Map<string, Sentence>();
  let selectedWordCount = 0;
  function selectCandidates(orderedCandidates: Candidate[], targetWordCount: number): void {
    for (const { sentence, wordCount } of orderedCandidates) {
      const fits = selectedWordCount < targetWordCount && selectedWordCount + wordCount <= maxWordCount;
      if (fits && !selectionByText.has(sentence.text)) {
        selectionByText.set(sentence.text, sentence);
        selectedWordCount += wordCount;
      }
    }
  }

  selectCandidates(candidates, maxWordCount * OPENING_FRACTION);
  selectCandidates(
    candidates.toSorted((left, right) => right.score - left.score),
    maxWordCount,
  );
  return [...selectionByText.values()].sort((left, right) => left.offset - right.offset);
}
