import type { ShareText } from './interfaces/Device';

/** Most desktop browsers have no share sheet, so there the text is copied. */
export const shareText: ShareText = async (text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};
