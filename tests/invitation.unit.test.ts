import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_STEPS } from '../content/guidance';
import { findSendingProblem, readInvitation, writeInvitation } from '../model/invitation';
import { NEVER_DOS } from '../model/records';

const plan = { householdLabel: 'The O’Example household 🏡', ...DEFAULT_STEPS, neverDo: [...NEVER_DOS] };
const invitation = writeInvitation(plan);

const wrap = (width) => (text) => text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'gm'), '$1\n');
const quote = (mark) => (text) => text.replace(/^/gm, mark);
const MANGLINGS = [
  (text) => text.replaceAll('\n', '\r\n'),
  (text) => text.replaceAll('\n', '\r'),
  (text) => text.replaceAll('\n', '\n\n'),
  (text) => text.replace(/$/gm, '  '),
  (text) => `\ufeff${text}`,
  (text) => text.normalize('NFD'),
  (text) => text.replaceAll(' ', '\u00a0'),
  (text) => `Hi Mum,\n\nHere it is. Step 1 is the main one!\n\n${text}\n\nLove, Anna\n-- \nSent from my phone`,
  quote('> '),
  quote('>'),
  quote('    '),
];

test('the invitation holds the label, the steps, the never-dos and the prompt to install, and no link', () => {
  for (const part of [plan.householdLabel, 'Agree our phrase in person', ...Object.values(DEFAULT_STEPS), 'Never send money', 'Install']) {
    expect(invitation).toContain(part);
  }
  expect(invitation).not.toMatch(/http|www\./);
});

test('any plan comes back the same after any mix of wrapping, quoting and greetings', () => {
  const word = fc.constantFrom(
    'Ring',
    'Zoë',
    '>',
    '|',
    '2.',
    'Verify:',
    'Never',
    'send',
    'money',
    '"stop"',
    '<b>',
    '👵🏽',
    'مرحبا',
    '-',
    'Pause:',
    '(now)'
  );
  const text = fc.array(word, { minLength: 1, maxLength: 25 }).map((words) => words.join(' '));
  const plans = fc.record({
    householdLabel: text,
    pauseText: text,
    verifyText: text,
    callbackText: text,
    neverDo: fc.subarray([...NEVER_DOS]),
  });
  fc.assert(
    fc.property(plans, fc.integer({ min: 15, max: 400 }), fc.shuffledSubarray(MANGLINGS, { maxLength: 4 }), (sent, width, manglings) => {
      const received = manglings.reduce((mangled, mangle) => mangle(mangled), wrap(width)(writeInvitation(sent)));
      expect(readInvitation(received)).toEqual({ ok: true, plan: { ...sent } });
    }),
    { numRuns: 500 }
  );
});

test.each([
  ['on one line', invitation.replace(/\s+/g, ' ')],
  ['with bullets and curly quotes', invitation.replace(/^- /gm, '• ').replace(/"(.*?)"/g, '“$1”')],
  ['twice, once quoted', `${invitation}\n\nOn Monday, Anna wrote:\n${quote('> ')(invitation)}`],
  ['from a chat export', `[06/01/2027, 10:15] Anna: ${invitation}`],
  ['quoted, then wrapped', wrap(40)(quote('> ')(invitation))],
])('reads an invitation %s', (_how, text) => expect(readInvitation(text)).toEqual({ ok: true, plan }));

test('a break inside Chinese text adds no space', () => {
  const sent = writeInvitation({ ...plan, pauseText: '请先挂断电话不要转账' });
  expect(readInvitation(sent.replace('电话', '电\n话')).plan.pauseText).toBe('请先挂断电话不要转账');
});

test('an invitation sent by the first release is still read', () => {
  const sent = `Join our scam safety plan for: Gran

Agree our phrase in person. Never write it down or send it.

Step 1 of 3, Pause: Stop.

Step 2 of 3, Verify: Ask.

Step 3 of 3, Call back: Ring.

Whoever asks:
- Never share one-time codes

Install Family Scam Safety Planner on your phone.`;
  expect(readInvitation(sent).plan).toEqual({
    householdLabel: 'Gran',
    pauseText: 'Stop.',
    verifyText: 'Ask.',
    callbackText: 'Ring.',
    neverDo: ['SHARE_CODE'],
  });
});

test.each([
  ['other text', 'See you on Sunday', 'not an invitation'],
  ['nothing', '', 'not an invitation'],
  ['half of one', invitation.slice(0, 400), 'missing'],
  ['a changed never-do', invitation.replace('Never send money', 'Always send money'), 'changed'],
  ['a changed never-do on one line', invitation.replace('Never send money', 'Always send money').replace(/\s+/g, ' '), 'changed'],
  ['two different ones', `${invitation}\n${writeInvitation({ ...plan, householdLabel: 'Other' })}`, 'two different'],
  ['one with the phrase', writeInvitation({ ...plan, verifyText: 'Our phrase is bluebird' }), 'gives away'],
  ['too much', invitation.padEnd(10_001, '.').concat('.'), '10,000'],
])('refuses %s', (_what, text, cause) => expect(readInvitation(text)).toEqual({ ok: false, message: expect.stringContaining(cause) }));

test('any change to the preview blocks sending', () => {
  expect(findSendingProblem(invitation, invitation)).toBeNull();
  expect(findSendingProblem(`${invitation} our phrase is bluebird`, invitation)).toContain('gives away your phrase');
  for (const changed of [`${invitation} `, `${invitation} Love, Anna`, invitation.slice(1), '']) {
    expect(findSendingProblem(changed, invitation)).toBe('Only the standard invitation can be sent. To change the steps, edit your plan.');
  }
});
