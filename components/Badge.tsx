import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TINTS, type Tint } from './Notice';

export function Badge({ text, tone, icon }: { text: string; tone: Tint; icon: IconName }): ReactNode {
  return (
    <View className={`max-w-full flex-row items-center gap-1.5 rounded-lg px-2 py-1 ${TINTS[tone].box}`}>
      <Icon name={icon} tone={tone} size={20} />
      <AppText variant="label" tone={tone} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
