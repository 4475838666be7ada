import { execFileSync } from 'node:child_process';
import { screen } from '@testing-library/react-native';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import '../components/styledPrimitives';
import glyphs from '../config/glyphs.json';
import palette from '../config/palette.json';
import { AUNT, control, launchWith, openCallMode, openTab, SAM, tap } from './support/app';

// Compiled as the bundler compiles it for this platform.
beforeAll(() => {
  const args = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const css = execFileSync(process.execPath, args, { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' });
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: require('../tailwind.config').remInPoints }));
});

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const icons = Object.values(glyphs).map((point) => String.fromCodePoint(point));
const wordsOnScreen = () => screen.getAllByText(/./).filter(({ props }) => !icons.includes(props.children));

test('in Call Mode, dial buttons are 72 points high and every other control 56', async () => {
  await launchWith({ contacts: [AUNT, SAM] });
  await openCallMode();
  await tap('Finished');
  const buttons = screen.getAllByRole('button');
  expect(buttons).toHaveLength(10);
  for (const button of buttons) expect(styleOf(button).minHeight).toBe(button.props.accessibilityLabel.startsWith('Call ') ? 72 : 56);
});

test('text in Call Mode is Poppins, at least 16 points, and follows Dynamic Type', async () => {
  await launchWith();
  await openCallMode();
  expect(styleOf(screen.getByText(/^Hang up/))).toMatchObject({ fontSize: 18, lineHeight: 26, fontFamily: 'Poppins-Regular' });
  for (const text of wordsOnScreen()) {
    expect(styleOf(text).fontSize).toBeGreaterThanOrEqual(16);
    expect([text.props.allowFontScaling, text.props.maxFontSizeMultiplier]).toEqual([undefined, undefined]);
  }
});

test.each(['light', 'dark'])('the %s palette reaches buttons, inputs and dialogs', async (appearance) => {
  const colours = palette[appearance];
  await launchWith({ settings: { appearance } });
  expect(styleOf(control("I'm getting a suspicious call")).backgroundColor).toBe(colours.accent);
  await openTab('Contacts');
  await tap('Edit Aunt');
  expect(styleOf(screen.getByLabelText('Name'))).toMatchObject({ color: colours.ink, borderColor: colours.edge, fontSize: 18 });
  await tap('Delete');
  expect(styleOf(screen.getByText('Delete contact')).color).toBe(colours.risky);
});
