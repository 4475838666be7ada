import { act, fireEvent } from '@testing-library/react-native';
import { SCENARIOS } from '../model/scenarios';
import { handset } from './standIns/handset';
import {
  control,
  doesNotSee,
  goAway,
  launchWith,
  namesOf,
  openTab,
  PLAN,
  playThrough,
  restart,
  sees,
  spoken,
  tap,
  wait,
} from './support/app';

const [scenario] = SCENARIOS;
const choiceAt = (step, safe) => scenario.steps[step].choices.find((choice) => choice.safe === safe);
const states = () => handset.storage.history('sessions').map(({ state }) => state);

async function inScenario(played = scenario, changes = {}) {
  await launchWith(changes);
  await openTab('Practice');
  await tap(played.title);
}

test.each(SCENARIOS)('$title plays through on its safest and its riskiest path', async (played) => {
  await inScenario(played);
  await playThrough(played);
  sees('Safe');
  doesNotSee('What to do next time');
  played.tips.forEach(sees);
  await tap('Back to practice');

  await tap(played.title);
  await playThrough(played, () => false);
  sees('Try again');
  for (const step of played.steps) sees(`The safe move: ${step.choices.find(({ safe }) => safe).text}`);
  expect(handset.storage.history('sessions').map(({ score }) => score)).toEqual([played.steps.length, 0]);
});

test('a risky choice is answered in words, by a buzz and aloud, with the safe move', async () => {
  await inScenario();
  [scenario.steps[0].prompt, scenario.steps[0].cue, 'Practice', 'Step 1 of 3'].forEach(sees);
  doesNotSee('Next');
  await tap(choiceAt(0, false).text);
  ['Risky', choiceAt(0, false).feedback, choiceAt(0, true).text].forEach(sees);
  expect(handset.buzzes).toEqual(['warning']);
  expect(spoken()).toContain(`Risky. ${choiceAt(0, false).feedback}`);
  expect(spoken().indexOf('Risky.')).toBeLessThan(spoken().indexOf('The safe move'));
});

test('two taps in one instant answer once, and two on Next move one step', async () => {
  await inScenario();
  const together = (...controls) => act(async () => controls.forEach((each) => void fireEvent.press(each)));
  await together(control(choiceAt(0, false).text), control(choiceAt(0, true).text));
  await wait();
  sees('Risky');
  await together(control('Next'), control('Next'));
  await wait();
  sees('Step 2 of 3');
  expect(handset.storage.history('sessions')).toMatchObject([{ score: 0, stepIndex: 1 }]);
  expect(handset.buzzes).toHaveLength(1);
});

test('the choices come in a new order on another run', async () => {
  const isChoice = (name) => scenario.steps[0].choices.some(({ text }) => text === name);
  const orders = new Set();
  await inScenario();
  for (let run = 0; run < 15 && orders.size < 2; run++) {
    orders.add(namesOf(/./).filter(isChoice).join());
    await tap('Back');
    await tap('Leave');
    await tap(scenario.title);
  }
  expect(orders.size).toBe(2);
});

test('the result ends with the household’s own call-back step and first contact', async () => {
  await inScenario(scenario, { plan: { ...PLAN, callbackText: 'Ring Aunt first.' } });
  await playThrough(scenario, (step) => step !== 1);
  ['2 of 3', 'Nearly', 'Ring Aunt first.', 'First to call: Aunt'].forEach(sees);
});

test('with no contact, the result offers to add one', async () => {
  await inScenario(scenario, { plan: null, contacts: [] });
  await playThrough(scenario);
  await tap('Add a callback contact');
  sees('New contact');
});

test('killed at each step, before and after its answer, it resumes there', async () => {
  async function killAndResume() {
    await restart(14);
    await openTab('Practice');
    await tap('Resume');
  }
  await inScenario();
  for (const step of [0, 1, 2]) {
    await killAndResume();
    sees(scenario.steps[step].prompt);
    await tap(choiceAt(step, true).text);
    if (step === 2) break;
    await killAndResume();
    sees(choiceAt(step, true).feedback);
    await tap('Next');
  }
  await restart();
  expect(handset.storage.history('sessions')).toMatchObject([{ state: 'completed', score: 3 }]);
});

test('closed for over 30 minutes, it is abandoned', async () => {
  await inScenario();
  await restart(31);
  await openTab('Practice');
  doesNotSee('Resume');
  expect(states()).toEqual(['abandoned']);
});

test('in the background it waits 30 minutes, then offers to start again', async () => {
  await inScenario();
  await goAway(29);
  await tap(choiceAt(0, true).text);
  await goAway(31);
  expect(states()).toEqual(['abandoned']);
  await tap('Start again');
  await tap(choiceAt(0, true).text);
  expect(states()).toEqual(['abandoned', 'in_progress']);
});

test.each([
  ['changed', { edition: 1 }],
  ['gone', { scenarioId: 'withdrawn' }],
])('a stored session whose scenario has %s is abandoned', async (_how, changes) => {
  await inScenario();
  const history = handset.storage.json('history');
  Object.assign(history.sessions[0], changes);
  handset.storage.values.set('scam-planner/history', JSON.stringify(history));
  await restart();
  await openTab('Practice');
  doesNotSee('Resume');
  expect(states()).toEqual(['abandoned']);
});

test('a completion that is not stored still shows its result, and can be saved again', async () => {
  await inScenario();
  handset.storage.writesLeft = 0;
  await playThrough(scenario);
  ['3 of 3', 'Not saved'].forEach(sees);
  handset.storage.writesLeft = 1;
  await tap('Save again');
  doesNotSee('Not saved');
  expect(states()).toEqual(['completed']);
});

test('in the thirteenth month, the weakest scenario is suggested', async () => {
  await launchWith();
  await openTab('Practice');
  for (const played of SCENARIOS) {
    await tap('Start practice');
    await playThrough(played, (step) => played !== SCENARIOS[5] || step > 0);
    await tap('Back to practice');
  }
  sees('Your lowest score so far');
  await tap('Start practice');
  sees(SCENARIOS[5].steps[0].prompt);
});
