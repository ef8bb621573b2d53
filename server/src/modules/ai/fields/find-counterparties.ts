import { joinAlternatives } from '../text/join-alternatives.ts';
import type { Sentence } from '../text/split-sentences.ts';
import type { ValueCandidate } from './find-contract-values.ts';

const MAX_PREAMBLE_LENGTH = 2000;

const LEGAL_FORM_NAME = joinAlternatives('', [
  /ТОВ|ТзОВ|ПрАТ|ПАТ|АТ|ПП|ДП|КП|КНП/,
  /товариство з обмеженою відповідальністю/,
  /(?:(?:приватне|публічне) )?акціонерне товариство/,
  /(?:приватне|державне|комунальне)(?: некомерційне)? підприємство/,
]);
const UKRAINIAN_LEGAL_FORM = new RegExp(String.raw`(?<!\p{L})(?:${LEGAL_FORM_NAME.source})(?!\p{L})`, 'iu');
const ENGLISH_LEGAL_FORM =
  /\b(?:LLC|LLP|Ltd|Limited|Inc|Corp|Corporation|PLC|JSC|GmbH|AG|AB|AS|Oy|BV|B\.V\.|S\.A\.)(?!\w)/;
const NAME_PATTERNS = [
  new RegExp(`${UKRAINIAN_LEGAL_FORM.source} [«"“][^»"”_]{2,80}[»"”]`, 'giu'),
  new RegExp(String.raw`(?:[A-Z][\p{L}\d’'-]{0,30},? (?:& )?){1,5}${ENGLISH_LEGAL_FORM.source}`, 'gu'),
  /ФОП \p{Lu}[\p{L}’'-]+(?: ?\p{Lu}(?:\.|[\p{Ll}’']+)){0,2}/gu,
];

const SUPPLIER_ROLE =
  /постачальник|виконавець|продавець|підрядник|орендодавець|supplier|contractor|seller|vendor|lessor/i;
const ROLE = new RegExp(`${SUPPLIER_ROLE.source}|покупець|замовник|орендар|buyer|customer|client|lessee`, 'i');

const CYRILLIC_LETTERS = 'абвгґдеєжзиіїйклмнопрстуфхцчшщьюя';
const LATIN_LETTERS = 'a,b,v,h,g,d,e,ie,zh,z,y,i,i,i,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,iu,ia'.split(',');

/** Returns the transliterated words of a name, without its legal form. */
function getNameWords(name: string): string[] {
  const shortName = name.replace(UKRAINIAN_LEGAL_FORM, '').replace(ENGLISH_LEGAL_FORM, '').toLowerCase();
  const latinName = shortName.replace(/./g, (letter) => LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter);
  return latinName.match(/[\p{L}\d]+/gu) ?? [];
}

function findParties(sentence: Sentence) {
  const text = sentence.text.slice(0, MAX_PREAMBLE_LENGTH);
  const matches = NAME_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
  matches.sort((left, right) => left.index - right.index);

  return matches.flatMap((match, index) => {
    // The role is a label before the name, or a definition between this name and the next one.
    const label = /(\p{L}{1,20}):\s$/u.exec(text.slice(0, match.index))?.[1];
    const role = ROLE.exec(label ?? text.slice(match.index + match[0].length, matches[index + 1]?.index))?.[0];
    const isParty = role !== undefined || /уклали|between/i.test(text);
    return isParty ? [{ value: match[0], sentence, isSupplier: SUPPLIER_ROLE.test(role ?? '') }] : [];
  });
}

/**
 * Returns the parties other than the user's organisation. When no party has exactly `organisationName`, returns
 * the supplier, unless its name starts like that of the organisation.
 */
export function findCounterparties(sentences: Sentence[], organisationName: string): ValueCandidate[] {
  const parties = sentences.filter(({ offset }) => offset < MAX_PREAMBLE_LENGTH).flatMap(findParties);
  const ownWords = getNameWords(organisationName);
  const otherParties = parties.filter(({ value }) => getNameWords(value).join() !== ownWords.join());
  if (otherParties.length < parties.length) {
    return otherParties;
  }
  return parties.filter(({ value, isSupplier }) => isSupplier && getNameWords(value)[0] !== ownWords[0]);
}
