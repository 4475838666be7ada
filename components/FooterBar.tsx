import type { ReactNode } from 'react';
import { View } from 'react-native';

export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="border-t border-rule bg-panel">
      <View className="w-full max-w-column gap-2 self-center px-4 py-2">{children}</View>
    </View>
  );
}
