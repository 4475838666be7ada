import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { clearInitialURL, getLinkingURL, openSettings, openURL } from 'expo-linking';
import type { Phone } from './interfaces/Device';
import { language } from './language';

// A missing buzz or wake lock is never worth interrupting someone for.
const ignore = (): void => {};

export const phone: Phone = {
  // No canOpenURL first: Android 11 and later answer false for tel: and then dial.
  dial: (digits) => openURL(`tel:${digits}`),
  region: () => language.region(),
  locale: () => language.locale(),
  buzz(answer) {
    notificationAsync(answer === 'safe' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning).catch(ignore);
  },
  stayAwake() {
    activateKeepAwakeAsync().catch(ignore);
    return () => void deactivateKeepAwake().catch(ignore);
  },
  openSettings: () => openSettings(),
  takeLaunchLink() {
    const link = getLinkingURL();
    clearInitialURL();
    return link;
  },
};
