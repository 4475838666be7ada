import identity from '../config/identity.json';
import { NEVER_DO_WORDING, STEP_ORDER } from '../content/guidance';
import { mayRevealPhrase } from './phraseGuard';
import { NEVER_DOS, type NeverDo, type Plan } from './records';
import { countCharacters, onOneLine, tidyText } from './text';

export type SharedPlan = Pick<Plan, 'householdLabel' | 'pauseText' | 'verifyText' | 'callbackText' | 'neverDo'>;
export type InvitationReading = { ok: true; plan: SharedPlan } | { ok: false; message: string };

const LONGEST_PASTE = 10_000;

// Invitations already sent are read by these words, so changing one breaks them.
const OPENING = 'Join our scam safety plan for:';
const AGREE = 'Agree our phrase in person. Never write it down or send it.';
const NEVER_HEADING = 'Whoever asks:';
const CLOSING = `Install ${identity.name} on your phone.`;
const stepHeading = ({ number, title }: (typeof STEP_ORDER)[number]): string => `Step ${number} of 3, ${title}:`;

const PHRASE_IN_INVITATION = 'This looks as if it gives away your phrase. Never send it. Agree it in person.';
const NOT_STANDARD = 'Only the standard invitation can be sent. To change the steps, edit your plan.';

export const writeInvitation = (plan: SharedPlan): string =>
  [
    `${OPENING} ${plan.householdLabel}`,
    AGREE,
    ...STEP_ORDER.map((step) => `${stepHeading(step)} ${onOneLine(plan[step.field])}`),
    ...(plan.neverDo.length > 0 ? [[NEVER_HEADING, ...plan.neverDo.map((rule) => `- ${NEVER_DO_WORDING[rule]}`)].join('\n')] : []),
    `${CLOSING} Open it, choose "Paste an invitation" and paste this message. Then add your own callback contacts.`,
  ].join('\n\n');

/** Why this text may not be sent in place of the standard invitation, or null if it is the standard one. */
export function findSendingProblem(text: string, standard: string): string | null {
  if (text === standard) return null;
  return text.length <= LONGEST_PASTE && mayRevealPhrase(text) ? PHRASE_IN_INVITATION : NOT_STANDARD;
}

/** Finds fixed words wherever a line was broken, and whatever became of their quotes and capitals. */
const loosely = (words: string): string =>
  [...words.replace(/ /g, '')].map((character) => (character === '"' ? '["“”„«»]' : character.replace(/\./, '\\.'))).join('\\s*');

const HEADINGS = [OPENING, AGREE, ...STEP_ORDER.map(stepHeading), CLOSING].map((words) => new RegExp(loosely(words), 'gi'));
const NEVER_LIST = new RegExp(
  `${loosely(NEVER_HEADING)}((?:[^a-z]*(?:${Object.values(NEVER_DO_WORDING).map(loosely).join('|')}))+)[^a-z]*$`,
  'i'
);
const UNSPACED_SCRIPT = '[\\u0e00-\\u0eff\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef]';
const BREAK_IN_UNSPACED_SCRIPT = new RegExp(`(${UNSPACED_SCRIPT})\\n(?=${UNSPACED_SCRIPT})`, 'g');

const unwrap = (text: string): string => onOneLine(text.replace(BREAK_IN_UNSPACED_SCRIPT, '$1'));

/** A reply quotes every line alike, so the opening line shows how many marks to take off each. */
function unquote(copy: string, lead: string): string {
  const depth = /^[ >|]*/.exec(lead.slice(lead.lastIndexOf('\n') + 1))?.[0].replace(/ /g, '').length ?? 0;
  return copy.replace(new RegExp(`^(?: ?[>|]){0,${depth}} ?`, 'gm'), '');
}

function readCopy(copy: string): SharedPlan | null {
  const found = HEADINGS.map((heading) => [...copy.matchAll(heading)]);
  const marks = found.flat();
  const isWhole = found.every((matches) => matches.length === 1) && marks.every((mark, at) => mark.index >= (marks[at - 1]?.index ?? 0));
  if (!isWhole) return null;
  const [label = '', extra = '', pause = '', verify = '', rest = ''] = marks.map((mark, at) =>
    copy.slice(mark.index + mark[0].length, marks[at + 1]?.index)
  );
  const neverList = NEVER_LIST.exec(rest);
  if (extra.trim() !== '' || (!neverList && new RegExp(`${loosely(NEVER_HEADING)}\\s*[-•*]`, 'i').test(rest))) return null;
  const isListed = (rule: NeverDo): boolean => new RegExp(loosely(NEVER_DO_WORDING[rule]), 'i').test(neverList?.[1] ?? '');
  const texts = {
    householdLabel: unwrap(label),
    pauseText: unwrap(pause),
    verifyText: unwrap(verify),
    callbackText: unwrap(rest.slice(0, neverList?.index)),
  };
  return Object.values(texts).includes('') ? null : { ...texts, neverDo: NEVER_DOS.filter(isListed) };
}

const refuse = (message: string): InvitationReading => ({ ok: false, message });

export function readInvitation(pasted: string): InvitationReading {
  if (pasted.length > LONGEST_PASTE * 2 || countCharacters(pasted) > LONGEST_PASTE) {
    return refuse('That is more than 10,000 characters. Copy only the invitation.');
  }
  const text = tidyText(pasted.replace(/[\u0085\u2028\u2029]/g, '\n'));
  // A line can break, and gain its quote marks, inside the opening words themselves.
  const starts = [...text.matchAll(new RegExp(loosely(OPENING).replaceAll('\\s*', '[\\s>|]*'), 'gi'))].map(({ index }) => index);
  if (starts.length === 0) return refuse(`That is not an invitation from this app. An invitation starts "${OPENING}"`);

  const copies = starts.map((start, at) => readCopy(unquote(text.slice(start, starts[at + 1]), text.slice(0, start))));
  const plans = copies.filter((copy) => copy !== null);
  const [plan] = plans;
  if (!plan) return refuse('Part of this invitation is missing or has been changed. Copy the whole message and paste it again.');
  if (plans.some((other) => JSON.stringify(other) !== JSON.stringify(plan)))
    return refuse('There are two different invitations here. Paste only one.');
  if ([plan.householdLabel, plan.pauseText, plan.verifyText, plan.callbackText].some(mayRevealPhrase)) {
    return refuse('This invitation looks as if it gives away the phrase, so it was not used. Agree a new phrase in person.');
  }
  return { ok: true, plan };
}
