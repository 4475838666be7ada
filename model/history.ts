import * as v from 'valibot';
import { type CallLog, callLogSchema, type PracticeSession, type Summary, sessionSchema, summarySchema, wholeNumber } from './records';
import { fieldOf, keepValid } from './salvage';

const RECORDS_PER_PAGE = 50;

export const pageSchema = v.object({ sessions: v.array(sessionSchema), calls: v.array(callLogSchema) });

/** The newest records, and a summary of the full pages before them, so that no screen has to read those. */
export const historySchema = v.object({
  ...pageSchema.entries,
  earlier: summarySchema,
  pageCount: wholeNumber(0),
});

export type HistoryPage = v.InferOutput<typeof pageSchema>;
export type History = v.InferOutput<typeof historySchema>;

export const EMPTY_PAGE: HistoryPage = { sessions: [], calls: [] };
export const EMPTY_HISTORY: History = { ...EMPTY_PAGE, earlier: { standings: {}, lastPracticeAt: null, lastCall: null }, pageCount: 0 };

/** "Latest" means recorded last rather than dated last, which stays right when the clock is set back. */
export function summarise(earlier: Summary, { sessions, calls }: HistoryPage): Summary {
  const summary = { ...earlier, standings: { ...earlier.standings } };
  for (const { scenarioId, state, score, maxScore, completedAt } of sessions) {
    if (state !== 'completed' || completedAt === null) continue;
    const best = summary.standings[scenarioId];
    summary.standings[scenarioId] = {
      ...(best && best.score * maxScore > score * best.maxScore ? best : { score, maxScore }),
      completedAt,
    };
    summary.lastPracticeAt = completedAt;
  }
  for (const { outcome, openedAt } of calls) if (outcome) summary.lastCall = { outcome, openedAt };
  return summary;
}

export const abandon = (session: PracticeSession): PracticeSession =>
  session.state === 'in_progress' ? { ...session, state: 'abandoned' } : session;

const upsert = <Item extends { id: string }>(items: Item[], item: Item): Item[] =>
  items.some(({ id }) => id === item.id) ? items.map((other) => (other.id === item.id ? item : other)) : [...items, item];

/** Only one session is ever in progress: recording one abandons any other. */
export const withSession = (history: History, session: PracticeSession): History => ({
  ...history,
  sessions: upsert(history.sessions.map(abandon), session),
});

export const withCall = (history: History, call: CallLog): History => ({ ...history, calls: upsert(history.calls, call) });

/** Once enough has gathered, moves all but the newest of each kind, which may still change, to a page of their own. */
export function splitOffPage({ sessions, calls, earlier, pageCount }: History): { page: HistoryPage; rest: History } | null {
  if (sessions.length + calls.length <= RECORDS_PER_PAGE) return null;
  const page = { sessions: sessions.slice(0, -1), calls: calls.slice(0, -1) };
  return {
    page,
    rest: { sessions: sessions.slice(-1), calls: calls.slice(-1), earlier: summarise(earlier, page), pageCount: pageCount + 1 },
  };
}

export function withoutContactReferences<Page extends HistoryPage>(page: Page, contactIds: string[]): Page {
  const mentions = ({ contactDialledId }: CallLog): boolean => contactDialledId !== null && contactIds.includes(contactDialledId);
  if (!page.calls.some(mentions)) return page;
  return { ...page, calls: page.calls.map((call) => (mentions(call) ? { ...call, contactDialledId: null } : call)) };
}

export const salvagePage = (input: unknown): HistoryPage => ({
  sessions: keepValid(sessionSchema, fieldOf(input, 'sessions')),
  calls: keepValid(callLogSchema, fieldOf(input, 'calls')),
});
