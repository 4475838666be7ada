import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement, useReveal } from './reveal';
import { useIsCramped } from './room';

export const TINTS = {
  accent: { box: 'bg-accent-tint', icon: 'information-circle-outline' },
  safe: { box: 'bg-safe-tint', icon: 'checkmark-circle-outline' },
  caution: { box: 'bg-caution-tint', icon: 'alert-circle-outline' },
  risky: { box: 'bg-risky-tint', icon: 'warning-outline' },
} as const;

export type Tint = keyof typeof TINTS;

export interface NoticeContent {
  tone: Tint;
  title?: string;
  text: string;
}

interface Props extends NoticeContent {
  icon?: IconName;
  /** `answer` is the result of something the user just did: it is spoken and scrolled into view. `news` is only spoken. */
  kind?: 'standing' | 'news' | 'answer';
  children?: ReactNode;
}

export const NOT_SAVED: NoticeContent = {
  tone: 'risky',
  title: 'Not saved',
  text: 'Your phone could not store this. It may be full. Free some space, then try again.',
};

export function Notice({ tone, title, text, icon = TINTS[tone].icon, kind = 'standing', children }: Props): ReactNode {
  const isLive = kind !== 'standing';
  const view = useReveal(kind === 'answer' && text);
  const isCramped = useIsCramped();
  useAnnouncement(isLive && (title ? `${title}. ${text}` : text));
  return (
    <View ref={view} collapsable={false} className={`gap-3 rounded-xl p-4 ${TINTS[tone].box}`}>
      <View role={isLive ? 'alert' : undefined} className={isCramped ? 'gap-1' : 'flex-row gap-3'}>
        <Icon name={icon} tone={tone} size={26} />
        <View className={isCramped ? '' : 'flex-1'}>
          {title && (
            <AppText variant="strong" tone={tone}>
              {title}
            </AppText>
          )}
          <AppText tone={tone}>{text}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
