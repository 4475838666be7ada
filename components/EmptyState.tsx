import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: {
  icon: IconName;
  title: string;
  hint: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="grow justify-center gap-6">
      <View className="items-center gap-2">
        <Icon name={icon} tone="accent" size={64} />
        <AppText variant="heading" level={2} centred>
          {title}
        </AppText>
        <AppText tone="muted" centred>
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}
