import { ADVICE_TOPICS, EVERYDAY_WORDS } from './adviceWords';
import { INVISIBLE_MARKS } from './text';

export const PHRASE_WARNING =
  'This looks as if it gives away your phrase. Keep it out of the app. If you only meant advice, reword it: "If they get it wrong, hang up."';

/** Names that can only mean the family's secret, with their common misspellings. */
const PLAIN_NAME =
  '(?:pass[ -]?)?(?:phrase|phraze|pharse|phrse|prhase|frase|fraze|prase)s?|pas+[ -]?(?:word|wrod|wrd|code)s?|passwd|pwd?|p/w|' +
  "(?:safe|safety|code|secret|magic|special|family|security|verification|check|key|watch)(?:'s)?[ -]?(?:words?|phrases?)|" +
  '(?:our|family|safe|secret|code|pass) (?:phase|praise)';
/** Names that often mean something else, so they count only when something is set against them. */
const LOOSE_NAME = 'phase|secret|pin|(?:our|the|secret|family) (?:words?|code|answer|saying|signal)(?![ -]?(?:word|phrase))';
const ANY_NAME = new RegExp(`\\b(?:(${PLAIN_NAME})|${LOOSE_NAME})(?![a-z])`, 'g');

const SPELLED_OUT = new RegExp(
  `(?:${['phraseis', 'passwordis'].map((words) => [...words].join(' ?')).join('|')})(?![a-z])|(?:phrase|password)is[a-z]{3}`
);
const COPULA =
  '(?:(?:was |is |has |has been )?(?:changed|updated|set) to|is|are|was|were|(?:will|would|shall|should|must) be|(?:has|have) (?:always )?been|remains|stays|becomes|equals|reads|goes)';
const POINTER = `(?:(?:it|that|which|this|ours|they)(?:'s|'re| ${COPULA})|${COPULA}|'s|namely|called|like|i\\.?e\\.?|e\\.?g\\.?)(?![a-z])`;

// What comes before a name.
const IS_HEADING = /(?:^|[.?!;] )\s?(?:(?:our|the|my|family|agreed|new|secret) )*$/; // Our family …
const IS_BEING_SET = /\b(?:chang|set|updat|switch)[a-z]* (?:[a-z]+ ){0,2}$/; // we changed the …
// otter is our …
const NAMED_BEFORE =
  /([^.?!,;:]*?)(?:(?: is| was| will be| as| -|[,.]? that's|[,.] that is) (?:now |still )?(?:our|the|my|your)(?: [a-z']+){0,2} | ?= ?(?:our |the )?)$/;

// What comes after one.
const IS_STATED = /^ is(?![a-z'])|^ ?=/;
const IS_HINTED = /^\W*(?:it |which |that )?(?:(?:starts?|begins?|ends?|rhymes?) with|sounds like|(?:hint|clue) ?[:=-])/;
const IS_QUOTED = /^(?:[^a-z0-9"'.?!]+["']|")\s?[^\s"'.,;:?!]/; // "otter"
const POINTS_TO = new RegExp(`^[^a-z0-9']*${POINTER}(.*)`); // …, it's otter
// … we agreed is otter
const POINTS_LATER = new RegExp(
  `^(?: (?!(?:if|when|because|even|unless|until|and|but|so|then) )[a-z0-9']+){1,7}?(?:[,:;]? ${POINTER}|:| ?=)(.*)`
);
const PUNCTUATED = /^ ?(?:\.{2,}|[-,:;?=/\\|>()[\]{}<#+\u2022-\u2bff]+)(.*)/; // …: otter
const QUOTED_NEARBY = /^(?:[.?!]|[^.?!"]{0,40}?)\s["']([^"'.?!]+)["']/; // … and expect "otter"

// Anywhere in a text that has a plain name: they should say otter.
const EXPECTED_REPLY = /\b(?:say|(?:answer|reply)(?: with| ?:)|expect|we (?:chose|picked|use|agreed on))(?![a-z])(?=(.{0,80}))/g;

const normalise = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\u0300-\u036f]|\u200c|\u200d|\ufe0f|[*_~]/g, '')
    .toLowerCase()
    .replace(/[‘’‚‛`′ʼ‹›]/g, "'")
    .replace(/[“”„‟«»「」『』《》〈〉]|''/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ');

const stemsOf = (word: string): string[] => {
  const root = word.replace(/(?:'s|ing|ed|es|s)$/, '');
  return [word, root, `${root}e`, root.replace(/(.)\1$/, '$1'), root.replace(/i$/, 'y')];
};
const isTopic = (word: string): boolean => stemsOf(word).some((stem) => ADVICE_TOPICS.has(stem));
const isEveryday = (word: string): boolean =>
  /^(?:\d{1,2}(?:st|nd|rd|th)?|20[2-9]\d|[a-z]{3,}[^lfao]ly|[a-z]+(?:ful|al)ly)$/.test(word) ||
  isTopic(word) ||
  stemsOf(word).some((stem) => EVERYDAY_WORDS.has(stem));

const wordsOf = (text: string): string[] =>
  text
    .replace(ANY_NAME, 'it')
    .split(/[^a-z0-9'\u00c0-\u1fff\u3040-\uffff]+/)
    .map((word) => word.replace(/^'+|'+$/g, ''))
    .filter(Boolean);

/** The words up to the first stop, or the first joining word after something has been said. */
const openingClause = (text: string): string[] =>
  wordsOf(
    text
      .replace(/^[\s"'([{<>:;,=?-]+/, '')
      .replace(/^[a-z]+ and (?:i|we)\b/, 'we')
      .split(/[.,;:?!")\]]| - | (?:and|or|but|then|before|after|if|when|so|to|which)(?![a-z])/)[0] ?? ''
  );

/** Advice is made of a small stock of words; a secret is made of others. */
function looksLikeSecret(words: string[]): boolean {
  const unusual = words.filter((word) => !isEveryday(word)).length;
  return words.some(isTopic) ? unusual * 2 > words.length : unusual > 0;
}

/** For places where only a secret would normally stand, so that even everyday words count as one. */
function isNotAdvice(text: string): boolean {
  const words = wordsOf(text);
  return words.length > 0 && !words.some(isTopic);
}

const opensWithSecret = (words: string[]): boolean => looksLikeSecret(words.slice(0, 1)) && looksLikeSecret(words);

function revealsAfter(before: string, name: string, after: string, isPlainName: boolean): boolean {
  const runOn = /^ ?[^\s!-/:-@]/.test(after) ? openingClause(IS_BEING_SET.test(before) ? after.replace(/^ to /, '') : after) : [];
  const isWord = /words?$/.test(name);
  const pointedTo = POINTS_TO.exec(after)?.[1] ?? (isPlainName || isWord ? POINTS_LATER.exec(after)?.[1] : undefined);
  if (pointedTo !== undefined && looksLikeSecret(openingClause(pointedTo))) return true;
  const punctuated = PUNCTUATED.exec(after)?.[1];
  // A comma usually just carries the sentence on, so there the very next word has to be odd.
  const isSecret = after.startsWith(',') ? opensWithSecret : looksLikeSecret;
  if (punctuated !== undefined && isSecret(openingClause(punctuated))) return true;
  if (!isPlainName) return /^ ?\d{4}/.test(after) || (isWord && opensWithSecret(runOn));

  if (IS_STATED.test(after) || IS_HINTED.test(after) || IS_QUOTED.test(after)) return true;
  if (isNotAdvice(QUOTED_NEARBY.exec(after)?.[1] ?? '') || opensWithSecret(runOn)) return true;
  if (!IS_HEADING.test(before)) return false;
  // A sentence that opens with the name is usually about its value.
  const value = /^ ?[:>-]/.test(after) ? punctuated : /^[ ']/.test(after) && pointedTo;
  if (!value) return /^[.!]/.test(after) && opensWithSecret(openingClause(after.slice(1)));
  return isNotAdvice(value.split(/[.?!]/)[0] ?? '');
}

function revealsBefore(before: string): boolean {
  const subject = NAMED_BEFORE.exec(before)?.[1] ?? '';
  return /["']$/.test(subject) || looksLikeSecret(wordsOf(subject).slice(-3));
}

const REACH = 160;

/** Whether a text seems to write the phrase down. It can only judge wording, so `false` proves nothing. */
export function mayRevealPhrase(text: string): boolean {
  const plain = normalise(text);
  if (SPELLED_OUT.test(plain)) return true;
  const names = [...plain.matchAll(ANY_NAME)];
  const revealedAtName = names.some(({ 0: name, 1: plainName, index }) => {
    const before = plain.slice(Math.max(0, index - REACH), index);
    const after = plain.slice(index + name.length, index + name.length + REACH);
    return revealsAfter(before, name, after, plainName !== undefined) || (plainName !== undefined && revealsBefore(before));
  });
  if (revealedAtName || !names.some(([, plainName]) => plainName)) return revealedAtName;
  return [...plain.matchAll(EXPECTED_REPLY)].some(([, reply = '']) => opensWithSecret(openingClause(reply)));
}
