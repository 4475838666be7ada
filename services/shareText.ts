import { Share } from 'react-native';
import type { ShareText } from './interfaces/Device';

export const shareText: ShareText = async (message) => {
  await Share.share({ message });
  return 'shared';
};
