import readQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { cardAsHtml, composeCard } from '../model/fridgeCard';
import { STARTING_PLAN } from '../model/household';
import { sampleContacts, sampleHousehold } from '../scripts/sampleData.mjs';
import { expect, test } from './support/browser';

test.use({ deviceScaleFactor: 3 });

for (const [kind, plan] of Object.entries({
  default: {},
  'long, accented and emoji': {
    householdLabel: 'Zoë & <b>María</b> 🏡',
    pauseText: 'Łódź — stop. '.repeat(23).trim(),
    verifyText: '请挂断电话'.repeat(20),
  },
})) {
  test(`the QR code of the ${kind} invitation decodes to its text`, async ({ app, page }) => {
    await app.open(sampleHousehold({ plan }));
    await app.tap('Share invitation');
    const text = await app.field('Invitation').inputValue();
    await app.tap('Show QR code');
    const { data, width, height } = PNG.sync.read(await page.getByRole('img', { name: 'QR code' }).screenshot());
    expect(readQrCode(new Uint8ClampedArray(data), width, height)?.data).toBe(text);
  });
}

const fill = (unit, length) => [...unit.repeat(length)].slice(0, length).join('');

function longestCard(unit) {
  const step = fill(unit, 300);
  const plan = { ...STARTING_PLAN, householdLabel: fill(unit, 40), pauseText: step, verifyText: step, callbackText: step };
  return composeCard(plan, sampleContacts(6, Array(6).fill(fill(unit, 50))), null);
}

const CARDS = {
  'the default wording': [composeCard({ ...STARTING_PLAN, householdLabel: 'Mum and Dad' }, sampleContacts(4), null), 16],
  'the longest prose': [longestCard('Ring your daughter before anything else. '), 13],
  'capitals throughout': [longestCard('HANG UP NOW WHOEVER '), 12],
  'the widest letter': [longestCard('W'), 10],
  'a line break after each letter': [longestCard('a\n'), 12],
  Chinese: [longestCard('请挂断电话'), 10],
  Hindi: [longestCard('फ़ोन काट दें '), 10],
  Arabic: [longestCard('أغلق الهاتف '), 10],
  emoji: [longestCard('📞'), 9],
};

for (const [kind, [card, leastPoints]] of Object.entries(CARDS)) {
  test(`a card with ${kind} fits one page of A4 and of Letter, in ${leastPoints} points or more`, async ({ page }, testInfo) => {
    await page.setContent(cardAsHtml(card));
    // The larger scale is how iOS draws a CSS pixel on paper.
    for (const [format, scale] of [
      ['A4', 1],
      ['Letter', 1],
      ['Letter', 16 / 15],
    ]) {
      const pdf = await page.pdf({ format, scale, path: testInfo.outputPath(`${format}.pdf`) });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(1);
    }
    expect(await page.evaluate(() => Number.parseFloat(getComputedStyle(document.body).fontSize) * 0.75)).toBeGreaterThanOrEqual(
      leastPoints
    );
    await expect(page.locator('.number')).toHaveCount(4);
  });
}

test('markup in any field prints as text', async ({ page }) => {
  const markup = '</p><img src=x><script>alert(1)</script>&amp;';
  const plan = { ...STARTING_PLAN, householdLabel: markup, pauseText: markup, verifyText: markup, callbackText: markup };
  await page.setContent(cardAsHtml(composeCard(plan, sampleContacts(1, [markup]), null)));
  await expect(page.locator('bdi')).toHaveText(Array(5).fill(markup));
  await expect(page.locator('img, script')).toHaveCount(0);
});
