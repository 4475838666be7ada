import * as v from 'valibot';
import { countCharacters } from './text';

export const LIMITS = { householdLabel: 40, step: 300, name: 50, relationship: 30, note: 120, contacts: 20, reminderDay: 28 };

export const NEVER_DOS = ['SEND_MONEY', 'SHARE_CODE', 'HAND_CARD', 'SAFE_ACCOUNT'] as const;
export const E164 = /^\+\d{8,15}$/;

const text = (least: number, most: number) =>
  v.pipe(
    v.string(),
    v.check((value) => value.length >= least && countCharacters(value) <= most)
  );
export const wholeNumber = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
const id = v.pipe(v.string(), v.nonEmpty());
const instant = v.pipe(v.string(), v.isoTimestamp());

export const planSchema = v.object({
  id,
  householdLabel: text(1, LIMITS.householdLabel),
  phraseAgreedOn: v.nullable(v.pipe(v.string(), v.isoDate())),
  phraseConfirmed: v.boolean(),
  pauseText: text(1, LIMITS.step),
  verifyText: text(1, LIMITS.step),
  callbackText: text(1, LIMITS.step),
  neverDo: v.array(v.picklist(NEVER_DOS)),
  createdAt: instant,
  updatedAt: instant,
});

export const contactSchema = v.object({
  id,
  name: text(1, LIMITS.name),
  relationship: text(0, LIMITS.relationship),
  phone: v.pipe(v.string(), v.regex(E164)),
  // These two are worked out on saving, so that Call Mode needs no phone-number data.
  spaced: v.string(),
  domestic: v.nullable(v.object({ region: v.string(), spaced: v.string() })),
  note: text(0, LIMITS.note),
  priority: wholeNumber(1),
  createdAt: instant,
});

export const reminderSchema = v.object({
  enabled: v.boolean(),
  dayOfMonth: wholeNumber(1, LIMITS.reminderDay),
  time: v.pipe(v.string(), v.isoTime()),
  scheduledNotificationId: v.nullable(v.string()),
  nextFire: v.nullable(instant),
});

export const entitlementSchema = v.object({
  familyKit: v.boolean(),
  purchaseToken: v.nullable(v.string()),
  verifiedAt: v.nullable(instant),
});

export const settingsSchema = v.object({
  onboarded: v.boolean(),
  appLockEnabled: v.boolean(),
  locale: v.string(),
  appearance: v.picklist(['system', 'light', 'dark']),
});

export const sessionSchema = v.object({
  id,
  scenarioId: id,
  startedAt: instant,
  completedAt: v.nullable(instant),
  score: wholeNumber(0),
  maxScore: wholeNumber(1),
  state: v.picklist(['in_progress', 'completed', 'abandoned']),
  /** The position of each chosen answer among its step's choices, as bundled. */
  answers: v.array(wholeNumber(0)),
  stepIndex: wholeNumber(0),
  lastAnswerAt: instant,
  /** A hash of the steps that the answers refer to. */
  edition: v.number(),
});

const outcomeSchema = v.picklist(['genuine', 'suspected', 'unsure']);

export const callLogSchema = v.object({ id, openedAt: instant, outcome: v.nullable(outcomeSchema), contactDialledId: v.nullable(id) });

export const summarySchema = v.object({
  standings: v.record(v.string(), v.object({ score: wholeNumber(0), maxScore: wholeNumber(1), completedAt: instant })),
  lastPracticeAt: v.nullable(instant),
  lastCall: v.nullable(v.object({ outcome: outcomeSchema, openedAt: instant })),
});

export type NeverDo = (typeof NEVER_DOS)[number];
export type Plan = v.InferOutput<typeof planSchema>;
export type TrustedContact = v.InferOutput<typeof contactSchema>;
export type ReminderSetting = v.InferOutput<typeof reminderSchema>;
export type AppSettings = v.InferOutput<typeof settingsSchema>;
export type PracticeSession = v.InferOutput<typeof sessionSchema>;
export type CallLog = v.InferOutput<typeof callLogSchema>;
export type CallOutcome = v.InferOutput<typeof outcomeSchema>;
export type Summary = v.InferOutput<typeof summarySchema>;
