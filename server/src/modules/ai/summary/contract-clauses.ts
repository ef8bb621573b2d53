import { CONTRACT_TOPICS, type ContractTopic } from '../../../models/ai-run.ts';
import { joinAlternatives } from '../text/join-alternatives.ts';
import { splitWords, type Sentence } from '../text/split-sentences.ts';

export type Clause = Sentence & { topic: ContractTopic };

interface TopicCues {
  required: RegExp;
  /** Each match adds one point. */
  supporting: RegExp[];
  /** The amount or the term itself. It adds one more point, and a shortened clause keeps it. */
  fact?: RegExp;
}

const MIN_TOPIC_COUNT = 3;
const MIN_CLAUSE_WORD_COUNT = 4;
const EXCEPTION_PENALTY = 2;
const WORD_COUNT_AFTER_FACT = 8;

const CONTRACT_REFERENCE = /this (agreement|contract)|(цей|цього|цим|даний|даного) догов|^(договір|контракт)/im;
/** Sanctions, exceptions and amendments mention the same terms as the clauses that they refer to. */
const EXCEPTION =
  /^([ув] (разі|випадку)|якщо|if |in (the event|case))|штраф|пен[юяі]|поруш|зменш|збільш|penalt|breach/i;
const REPRESENTATIVE =
  /,? (в особі|(як[иа]\S*|що) діє на підставі|represented by|acting (under|on)) [^,()]{1,120}(?=,)/g;
const MONEY = /[\d)_] ?(грн|грив|євро|дол|UAH|USD|EUR)|(UAH|USD|EUR|GBP|[$€£₴]) ?\d/;
const END_OF_TERM = /ді[єї] (до|по|протягом)|until|through|expires/i;
const PAYMENT_DEADLINE =
  /(протягом|впродовж|упродовж|не пізніше|до \d+|within|no later than).{0,60}(дн[ія]|числа|days)/i;

const CUES_BY_TOPIC: Record<ContractTopic, TopicCues> = {
  parties: {
    required: /уклали|укладен\S+ між|(made|entered into|concluded|agreement|contract).{0,80} between/i,
    supporting: [/уклали (цей|даний)|this (agreement|contract)/i, /далі|hereinafter|\(the /i],
  },
  subject: {
    required: joinAlternatives('i', [
      /предметом (\S+ )?договору є/,
      /зобов.язується/,
      /бере на себе/,
      /(передає|надає|доручає), а/,
      /(shall|agrees to|undertakes to|will) (supply|deliver|provide|sell|perform|lease)/,
      /subject of this/,
    ]),
    supporting: [
      /предметом (\S+ )?договору|subject of this/i,
      /постав[ик]|передати|надати|виконати|supply|deliver|provide|sell|perform/i,
      /, а \p{Lu}|and the \p{Lu}/u,
      /прий[нм].{0,40}(оплат|оплач|користув)|(accept|purchase).{0,30} pay/i,
    ],
  },
  amount: {
    fact: MONEY,
    required: joinAlternatives('i', [
      /загальна (сума|вартість|ціна)/,
      /(сума|ціна|вартість) (\S+ )?(договору|послуг|робіт)/,
      /орендна плата/,
      /total (\w+ )?(price|amount|value|fee|cost)/,
      /(contract|purchase) (price|value|sum)/,
    ]),
    supporting: [MONEY, /загальна|total/i, /становить|складає| is | amounts to|shall be/i, /догов|agreement|contract/i],
  },
  payment: {
    fact: PAYMENT_DEADLINE,
    required: /оплат|розрахун|сплач|перерахов|\bpa(y|id)/i,
    supporting: [
      PAYMENT_DEADLINE,
      joinAlternatives('i', [
        /(оплата|розрахунки).{0,60}(здійсню|провод)/,
        /(покупець|замовник|орендар) (оплачує|сплачує|здійснює (перед)?оплату)/,
        /shall pay/,
        /payments? (is|are|shall)/,
        /payable/,
      ]),
    ],
  },
  duration: {
    fact: END_OF_TERM,
    required: joinAlternatives('i', [
      /(діє|чинний|дійсний) (до|по|протягом)/,
      /договір.{0,40} наб[иу]\S+ чинності/,
      /строк дії (\S+ )?договору( становить|:| [—–-])/,
      /укладено (строком )?на/,
      /(in (full )?(force|effect)|valid|continues?).{0,40} (until|through|for)/,
      /term of this \w+ (is|shall)/,
      /expires on/,
    ]),
    supporting: [
      END_OF_TERM,
      /договір|договору|agreement|contract/i,
      /наб[иу]\S+ чинності|takes effect|effective|commence/i,
    ],
  },
};

function findBestClause(sentences: Sentence[], topic: ContractTopic): Clause | undefined {
  const { required, supporting, fact } = CUES_BY_TOPIC[topic];
  const cues = fact ? [fact, ...supporting] : supporting;
  let bestSentence: Sentence | undefined;
  let bestScore = 0;
  for (const sentence of sentences.filter(({ text }) => required.test(text))) {
    const { text } = sentence;
    const score = cues.filter((cue) => cue.test(text)).length - (EXCEPTION.test(text) ? EXCEPTION_PENALTY : 0);
    if (score > bestScore && splitWords(text).length >= MIN_CLAUSE_WORD_COUNT && /\p{Ll}/u.test(text)) {
      bestSentence = sentence;
      bestScore = score;
    }
  }
  return bestSentence && { ...bestSentence, topic };
}

/** Cuts the end of a long clause, or its middle when the amount or the term comes late. */
function shortenClause({ text, topic }: Clause, maxWordCount: number): string {
  const fullText = topic === 'parties' ? text.replace(REPRESENTATIVE, '…').replace(/…+/g, '…') : text;
  const words = splitWords(fullText);
  const fact = CUES_BY_TOPIC[topic].fact?.exec(fullText);
  const factEndIndex = fact ? splitWords(fullText.slice(0, fact.index + fact[0].length)).length : 0;
  const endIndex = Math.min(words.length, Math.max(maxWordCount, factEndIndex + WORD_COUNT_AFTER_FACT));

  const headWordCount = Math.floor(maxWordCount / 2);
  const omittedWordCount = Math.max(0, endIndex - maxWordCount);
  const head = words.slice(0, headWordCount).join(' ') + (omittedWordCount > 0 ? '…' : '');
  return (
    [head, ...words.slice(headWordCount + omittedWordCount, endIndex)].join(' ') + (endIndex < words.length ? '…' : '')
  );
}

/** Returns the best clause of each topic, wherever it is, or undefined when the text is not a contract. */
export function selectContractClauses(sentences: Sentence[], maxWordCount: number): Clause[] | undefined {
  if (!sentences.some(({ text }) => CONTRACT_REFERENCE.test(text))) {
    return undefined;
  }
  const matches = CONTRACT_TOPICS.flatMap((topic) => findBestClause(sentences, topic) ?? []);
  const clauses = matches.filter((clause) => clause === matches.find(({ offset }) => offset === clause.offset));
  if (clauses.length < MIN_TOPIC_COUNT) {
    return undefined;
  }

  // The shortest clause comes first, so that the words that it leaves unused go to the longer ones.
  let remainingWordCount = maxWordCount;
  for (const [index, clause] of clauses.toSorted((left, right) => left.text.length - right.text.length).entries()) {
    clause.text = shortenClause(clause, Math.floor(remainingWordCount / (clauses.length - index)));
    remainingWordCount -= splitWords(clause.text).length;
  }
  return clauses;
}
