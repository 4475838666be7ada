import { loadAsync } from 'expo-font';
import { FONT_FILES } from '../config/fontFiles';

/** Only Expo Go lacks the fonts, so a release has nothing to load or wait for. */
export const loadFonts = (): Promise<void> | null => (__DEV__ ? loadAsync(FONT_FILES) : null);
