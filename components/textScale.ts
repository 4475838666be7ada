export const textScale = (fontScale: number): number => fontScale;
