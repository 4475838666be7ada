import { FONT_FILES } from '../config/fontFiles';

/** A browser has no splash, and redraws when a font arrives, so there is nothing to wait for. */
export function beginStartup(): null {
  for (const [family, url] of Object.entries(FONT_FILES)) {
    const face = new FontFace(family, `url(${url})`, { display: family === 'Ionicons' ? 'block' : 'swap' });
    document.fonts.add(face);
    face.load().catch(console.warn);
  }
  return null;
}

export const endStartup = (): void => {};
