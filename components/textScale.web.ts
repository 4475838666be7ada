let scale: number | undefined;

/** react-native-web always reports a font scale of 1; the browser's own setting shows in the root size. */
export function textScale(_fontScale: number): number {
  scale ??= Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
  return scale;
}
