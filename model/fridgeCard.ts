import escapeHtml from 'escape-html';
import { NEVER_DO_WORDING, STEP_ORDER } from '../content/guidance';
import { howToDial } from './dialling';
import type { SharedPlan } from './invitation';
import type { TrustedContact } from './records';
import { onOneLine } from './text';

export interface FridgeCard {
  householdLabel: string;
  steps: { heading: string; text: string }[];
  numbers: { name: string; digits: string }[];
  neverDos: string[];
}

export const CARD_WORDING = {
  title: 'Urgent call, message or visitor?',
  numbers: 'Numbers to call back',
  phrase: 'Our phrase: agreed in person',
  keepBlank: 'Leave this line blank.',
};

const MOST_NUMBERS = 4;

export const composeCard = (plan: SharedPlan, contacts: TrustedContact[], deviceRegion: string | null): FridgeCard => ({
  householdLabel: plan.householdLabel,
  steps: STEP_ORDER.map(({ field, number, title }) => ({ heading: `${number}. ${title}`, text: onOneLine(plan[field]) })),
  numbers: contacts.slice(0, MOST_NUMBERS).map((contact) => ({ name: contact.name, digits: howToDial(contact, deviceRegion).shown })),
  neverDos: plan.neverDo.map((rule) => NEVER_DO_WORDING[rule]),
});

// In CSS pixels. The area fits both A4 and Letter, with room for iOS drawing a pixel a fifteenth larger.
const WIDTH = 670;
const HEIGHT = 880;
const LINE_HEIGHT = 1.25;
const TEXT_SIZES = [26, 24, 22, 21, 20, 19, 18, 17, 16, 15, 14, 13, 12];

/** A generous guess at a character's width in ems, as the phone's fonts cannot be measured from here. */
function widthOf(character: string): number {
  if (/[ .,:;'!|ijlft]/.test(character)) return 0.33;
  if (/[mwMW@%&]/.test(character)) return 1;
  if (/[A-Z]/.test(character)) return 0.78;
  if (character <= '~') return 0.57;
  if (character < '\u0900') return 0.85;
  return /[\u0900-\u0dff\u3000-\ud7ff\uff00-\uffef]/.test(character) ? 1.05 : 1.3;
}

function countLines(text: string, emsPerLine: number): number {
  let lines = 1;
  let used = 0;
  for (const word of text.split(/(?= )/)) {
    const widths = [...word].map(widthOf);
    if (used > 0 && used + widths.reduce((sum, width) => sum + width) > emsPerLine) used = emsPerLine;
    for (const width of widths) {
      if (used + width > emsPerLine) [lines, used] = [lines + 1, 0];
      used += width;
    }
  }
  return lines;
}

function estimateHeight(card: FridgeCard, size: number): number {
  const ems = WIDTH / size;
  const lineCounts = [
    1.3 + countLines(card.householdLabel, ems / 1.1),
    ...card.steps.map(({ heading, text }) => countLines(`${heading}: ${text}`, ems - 0.5) + 0.4),
    ...card.numbers.map(({ name, digits }) => countLines(name, ems - digits.length * 0.6 - 1) + 0.2),
    card.neverDos.length,
    // The numbers' heading, the phrase line and the space between sections.
    6,
  ];
  return lineCounts.reduce((sum, count) => sum + count) * size * LINE_HEIGHT;
}

/** One black-and-white page in the largest type that fits. */
export function cardAsHtml(card: FridgeCard): string {
  const size = TEXT_SIZES.find((candidate) => estimateHeight(card, candidate) <= HEIGHT) ?? Math.min(...TEXT_SIZES);
  const own = (text: string): string => `<bdi>${escapeHtml(text)}</bdi>`;
  const section = (heading: string, rows: string[]): string => (rows.length > 0 ? `<section>${heading}${rows.join('')}</section>` : '');
  const steps = card.steps.map(({ heading, text }) => `<p class="step"><b>${heading}:</b> ${own(text)}</p>`);
  const numbers = card.numbers.map(({ name, digits }) => `<p class="number">${own(name)}<b dir="ltr">${escapeHtml(digits)}</b></p>`);
  const neverDos = card.neverDos.map((rule) => `<p><b>&times;</b> ${escapeHtml(rule)}</p>`);
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Fridge card</title>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
@page { margin: 0 }
* { margin: 0 }
body { max-width: ${WIDTH}px; margin: 0 auto; padding-top: 52px; color: #000; background: #fff; overflow-wrap: anywhere;
  font: ${size}px/${LINE_HEIGHT} Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none }
h1 { font-size: 1.3em }
h2 { font-size: 1em }
section { margin-top: 0.5em; padding-top: 0.5em; border-top: 2px solid }
.step + .step { margin-top: 0.5em }
.number { display: flex; justify-content: space-between; margin-top: 0.25em }
.number b { flex: none; padding-left: 1em }
.phrase { display: flex }
.phrase i { flex: 1; margin-left: 0.5em; border-bottom: 1px solid }
</style></head><body>
<h1>${CARD_WORDING.title}</h1><h2>${own(card.householdLabel)}</h2>
${section('', steps)}${section(`<h2>${CARD_WORDING.numbers}</h2>`, numbers)}${section('', neverDos)}
<section><p class="phrase"><b>${CARD_WORDING.phrase}</b><i></i></p><small>${CARD_WORDING.keepBlank}</small></section>
</body></html>`;
}
