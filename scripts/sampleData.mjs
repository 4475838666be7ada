// Made-up households in the stored format, for screenshots, browser tests and the benchmark. The numbers are from the UK's range for fiction.
import { readFileSync } from 'node:fs';

export const scenarios = JSON.parse(readFileSync('content/scenarios.json', 'utf8'));
const stored = JSON.parse(readFileSync('tests/cases/format-1.json', 'utf8'));

const PEOPLE = [
  ['Anna', 'Daughter', 'Anna, in person'],
  ['Sam', 'Grandson', ''],
  ['Peter', 'Brother', ''],
];

export function sampleContacts(count, names = []) {
  return Array.from({ length: count }, (_, index) => {
    const [name, relationship, note] = PEOPLE[index] ?? [`Neighbour ${index + 1}`, 'Friend', ''];
    const digits = String(900123 + index * 11);
    return {
      id: `contact-${index}`,
      name: names[index] ?? name,
      relationship,
      phone: `+447700${digits}`,
      spaced: `+44 7700 ${digits}`,
      domestic: null,
      note,
      priority: index + 1,
      createdAt: '2027-01-02T10:00:00.000Z',
    };
  });
}

export function sampleHousehold({ contacts = sampleContacts(3), plan = {}, kit = false } = {}) {
  const household = stored['scam-planner/household'];
  return {
    'scam-planner/household': {
      ...household,
      plan: plan && { ...household.plan, ...plan },
      contacts,
      reminder: { ...household.reminder, enabled: false, scheduledNotificationId: null, nextFire: null },
      entitlement: kit ? household.entitlement : { familyKit: false, purchaseToken: null, verifiedAt: null },
      settings: { ...household.settings, appearance: 'system' },
    },
  };
}

/** One practice and one call a day, ending yesterday, paged as the app pages them, with the newest page nearly full. */
export function sampleHistory(days) {
  const DAYS_PER_PAGE = 24;
  const records = Array.from({ length: days }, (_, day) => {
    const at = new Date(Date.now() - (days - day) * 86_400_000).toISOString();
    const scenario = scenarios[day % scenarios.length];
    const [score, maxScore] = [scenario.steps.length - (day % 4 === 1 ? 1 : 0), scenario.steps.length];
    const progress = { answers: scenario.steps.map(() => 0), stepIndex: maxScore - 1, lastAnswerAt: at, edition: 1 };
    return {
      session: {
        id: `session-${day}`,
        scenarioId: scenario.id,
        startedAt: at,
        completedAt: at,
        score,
        maxScore,
        state: 'completed',
        ...progress,
      },
      call: { id: `call-${day}`, openedAt: at, outcome: 'suspected', contactDialledId: 'contact-0' },
    };
  });
  const toPage = (part) => ({ format: 1, sessions: part.map(({ session }) => session), calls: part.map(({ call }) => call) });
  const newest = records.splice(-20);
  const values = {};
  let pageCount = 0;
  for (; pageCount * DAYS_PER_PAGE < records.length; pageCount++) {
    values[`scam-planner/history/${pageCount}`] = toPage(records.slice(pageCount * DAYS_PER_PAGE, (pageCount + 1) * DAYS_PER_PAGE));
  }
  const standings = Object.fromEntries(
    records.map(({ session: { scenarioId, score, maxScore, completedAt } }) => [scenarioId, { score, maxScore, completedAt }])
  );
  return {
    ...values,
    'scam-planner/history': { ...toPage(newest), earlier: { standings, lastPracticeAt: null, lastCall: null }, pageCount },
  };
}

/** Fills a page's storage before its first load only, so that a reload acts as a restart. */
export const seedStorage = (page, values) =>
  page.addInitScript((entries) => {
    if (window !== top || sessionStorage.seeded) return;
    sessionStorage.seeded = 'yes';
    for (const [key, value] of entries) localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }, Object.entries(values));
