import { parseFieldValue, type FieldDefinition } from '../../../contract/field-values.ts';
import type { FieldProposal } from '../../../models/ai-run.ts';
import { normalizeText } from '../../../text-processing/normalize-text.ts';
import { joinLines } from '../text/join-lines.ts';
import { splitSentences, type Sentence } from '../text/split-sentences.ts';
import {
  findContractNumbers,
  findSigningDates,
  findTotalAmounts,
  type ValueCandidate,
} from './find-contract-values.ts';
import { findCounterparties } from './find-counterparties.ts';

interface Extractor {
  dataType: FieldDefinition['dataType'];
  /** Matches the key or the label of a field. */
  fieldName: RegExp;
  findCandidates(sentences: Sentence[], organisationName: string): ValueCandidate[];
}

const MAX_SOURCE_LENGTH = 240;

const EXTRACTORS: Extractor[] = [
  { dataType: 'text', fieldName: /^(contract.?number|номер договору)$/i, findCandidates: findContractNumbers },
  { dataType: 'text', fieldName: /^(counterparty|контрагент)$/i, findCandidates: findCounterparties },
  {
    dataType: 'number',
    fieldName: /^(total|((total|contract).?)?(amount|price)|(загальна )?(сума|вартість|ціна)( договору)?)(,| \(|$)/i,
    findCandidates: findTotalAmounts,
  },
  {
    dataType: 'date',
    fieldName:
      /^(signed.?(on|at)|((contract|document|signing).?)?date|дата( договору| документа| підписання| укладення)?)$/i,
    findCandidates: findSigningDates,
  },
];

export function findExtractor({ key, label, dataType }: FieldDefinition): Extractor | undefined {
  return EXTRACTORS.find(
    (extractor) => extractor.dataType === dataType && [key, label].some((name) => extractor.fieldName.test(name)),
  );
}

function quoteSource({ sentence: { text }, value }: ValueCandidate): string {
  const start = text.length > MAX_SOURCE_LENGTH ? Math.max(0, text.indexOf(String(value)) - MAX_SOURCE_LENGTH / 4) : 0;
  const end = start + MAX_SOURCE_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end).toWellFormed()}${end < text.length ? '…' : ''}`;
}

/** Proposes a value for a field only when every candidate in the document agrees on it. */
export function extractFields(
  pageTexts: string[],
  fields: FieldDefinition[],
  organisationName: string,
): FieldProposal[] {
  const { text, getPageNumber } = joinLines(pageTexts);
  const sentences = splitSentences(text);

  return fields.flatMap((field) => {
    const candidates = findExtractor(field)?.findCandidates(sentences, organisationName) ?? [];
    const distinctValues = new Set(candidates.map(({ value }) => normalizeText(String(value))));
    const [candidate] = candidates;
    if (candidate?.value === undefined || distinctValues.size > 1) {
      return [];
    }
    const result = parseFieldValue(field, candidate.value);
    const source = { text: quoteSource(candidate), pageNumber: getPageNumber(candidate.sentence.offset) };
    return 'value' in result ? [{ fieldKey: field.key, value: result.value, source }] : [];
  });
}
