const palette = require('./config/palette.json');

// NativeWind's default of 14 would draw text an eighth smaller on a phone than in a browser.
const remInPoints = 16;
const textSize = (...sizeAndLineHeight) => sizeAndLineHeight.map((points) => `${points / remInPoints}rem`);
const spacingSteps = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 18, 20, 24, 28, 40];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{components,contexts,navigation,screens}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  remInPoints,
  theme: {
    colors: {
      ...Object.fromEntries(Object.keys(palette.light).map((role) => [role, `var(--${role})`])),
      scrim: 'rgba(0, 0, 0, 0.5)',
      transparent: 'transparent',
    },
    // Text is in rem and everything else in px, so a browser's text size acts as a phone's does.
    fontSize: {
      tab: textSize(14, 20),
      small: textSize(16, 23),
      body: textSize(18, 26),
      heading: textSize(20, 28),
      figure: textSize(22, 30),
      title: textSize(24, 32),
      score: textSize(36, 48),
    },
    fontFamily: { 'regular-face': ['Poppins-Regular', 'sans-serif'], 'medium-face': ['Poppins-Medium', 'sans-serif'] },
    spacing: Object.fromEntries(spacingSteps.map((step) => [step, `${step * 4}px`])),
    borderRadius: { sm: '4px', lg: '8px', xl: '12px', '2xl': '16px', full: '9999px' },
    extend: { maxWidth: { column: '600px', dialog: '420px' } },
  },
};
