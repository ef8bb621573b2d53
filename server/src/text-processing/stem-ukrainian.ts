const VOWEL = '[аеєиіоуюя]';
const CONSONANT = '[^аеєиіоуюя]';

/** Case endings of nouns and adjectives, with ї written as і. */
const ENDINGS = [
  '[аяиі]ми',
  '[аяиі][мх]',
  '[оеє]ю',
  '[еє]м',
  'ого',
  // In прийом and відомий, ом belongs to the root.
  '(?<!й|від)ому?',
  // In Київ, Харків and similar nominatives, ів alternates with ов or єв.
  '(?<!^(?:ки|харк|черніг|микола|фаст|васильк|обух|остр))ів',
  // The dative of nouns for persons. After other roots, ові and еві end a plural adjective: податкові.
  '(?<=ник|тор|[тжн]ер|[аеє]нт)ові',
  '(?<=ач|ар|[пвм]ц)еві',
  `${VOWEL}|[йь]`,
];

/** The stem keeps a vowel and at least two letters. */
const ENDING_PATTERN = new RegExp(`(?<=${VOWEL}.*)(?<=..)(?:${ENDINGS.join('|')})$`);

/** The vowel of the last syllable alternates (договір, договору) or disappears (рахунок, рахунку). */
const UNSTABLE_VOWEL_PATTERN = new RegExp(`(?<=${VOWEL}.*)[оеєі](?=(?:${CONSONANT}|ст)$)`);

/** A general rule for one-syllable stems would merge unrelated words, such as від and вода. */
const IRREGULAR_STEMS: [pattern: RegExp, replacement: string][] = [
  [/^(р|б)ік$/, '$1ок'],
  [/^(зб|дв|сп|тв)ір$/, '$1ор'],
  [/^(ст|шк)іл$/, '$1ол'],
  [/^([вс]?х)ід$/, '$1од'],
  [/^ді([мб])$/, 'до$1'],
  [/^львів$/, 'львов'],
  [/^дн(я|ю|і|ем|ів|ям|ях)$/, 'ден'],
  [/^тижден$/, 'тижн'],
  [/^(повер|ру|успі)с$/, '$1х'],
];

/** Removal repeats because a root can end like an ending: програма and програм must give one stem. */
function removeEndings(word: string): string {
  const stem = word.replace(ENDING_PATTERN, '');
  return stem === word ? stem : removeEndings(stem);
}

/**
 * Returns a key that the case forms of a noun or adjective share.
 * `word` is in lower case, without apostrophes, and has і for ї.
 */
export function stemUkrainian(word: string): string {
  let stem = removeEndings(word);
  for (const [pattern, replacement] of IRREGULAR_STEMS) {
    stem = stem.replace(pattern, replacement);
  }
  return stem
    .replace(/(?<=..)(.)\1$/, '$1') // рішення, рішень
    .replace(UNSTABLE_VOWEL_PATTERN, '')
    .replace(/ь?ц$/, 'к') // відпустці, відпустка
    .replace(/з$/, 'г') // послузі, послуга
    .replaceAll('є', 'е'); // проєкт, проект
}
