import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_STEPS } from '../content/guidance';
import { checkContact } from '../model/contactForm';
import { STARTING_PLAN } from '../model/household';
import { mayRevealPhrase, PHRASE_WARNING } from '../model/phraseGuard';
import { checkPlan } from '../model/planForm';
import more from './cases/more-phrases.json';
import phrases from './cases/phrases.json';
import { contactDraft } from './support/storeOnly';

const refuse = [...phrases.refuse, ...more.refuse];
const allow = [...phrases.allow, ...more.allow, ...Object.values(DEFAULT_STEPS)];

test.each(refuse)('refuses: %s', (text) => expect(mayRevealPhrase(text)).toBe(true));
test.each(allow)('allows: %s', (text) => expect(mayRevealPhrase(text)).toBe(false));

test('letter case, spacing and the kind of quote never change the verdict', () => {
  const space = fc.constantFrom('  ', '\n', '\t', '\u00a0', ' \r\n');
  fc.assert(
    fc.property(fc.constantFrom(...refuse, ...allow), space, fc.boolean(), (text, gap, shout) => {
      const retyped = text
        .replaceAll(' ', gap)
        .replaceAll("'", '’')
        .replace(/"(.*?)"/g, '“$1”');
      return mayRevealPhrase(shout ? retyped.toUpperCase() : retyped) === mayRevealPhrase(text);
    }),
    { numRuns: 1000 }
  );
});

test('"phrase is" is refused whatever surrounds it', () => {
  fc.assert(fc.property(fc.string(), fc.string(), (before, after) => mayRevealPhrase(`${before} phrase is ${after}`)));
});

test.each(['householdLabel', 'pauseText', 'verifyText', 'callbackText'])('guards the plan’s %s', (field) => {
  const checked = checkPlan({ ...STARTING_PLAN, householdLabel: 'Home', [field]: 'phrase: otter' }, new Date());
  expect(checked.problems[field]).toBe(PHRASE_WARNING);
});

test.each(['name', 'relationship', 'note'])('guards a contact’s %s', (field) => {
  expect(checkContact({ ...contactDraft('Aunt', '07700 900123'), [field]: 'phrase: otter' }, []).problems[field]).toBe(PHRASE_WARNING);
});
