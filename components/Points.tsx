import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColourRole } from './PaletteScope';
import { useIsCramped } from './room';

export function Points({ points, icon, tone = 'accent' }: { points: readonly string[]; icon: IconName; tone?: ColourRole }): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View role="list" className={isCramped ? 'gap-6' : 'gap-3'}>
      {points.map((point) => (
        <View key={point} role="listitem" className="flex-row gap-3">
          {!isCramped && <Icon name={icon} tone={tone} size={26} />}
          <AppText className="flex-1">{point}</AppText>
        </View>
      ))}
    </View>
  );
}
