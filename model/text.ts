/** Zero-width and direction marks that ride along in pasted text. The joiners stay: emoji and Persian need them. */
export const INVISIBLE_MARKS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const CONTROL_CHARACTERS = /[^\t-\r -~\u0080-\uffff]/g;

export const countCharacters = (text: string): number => [...text].length;

/** Text as it is saved: the same whichever keyboard, clipboard or line ends it came from. */
export const tidyText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(INVISIBLE_MARKS, '')
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();

export const onOneLine = (text: string): string => tidyText(text).replace(/\n/g, ' ');

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
