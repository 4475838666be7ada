import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsCramped } from './room';
import { Tappable } from './Tappable';

export interface RowProps extends Omit<ComponentProps<typeof Tappable>, 'label' | 'className' | 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
}

export function Row({ title, subtitle, icon, trailing, ...control }: RowProps): ReactNode {
  const isCramped = useIsCramped();
  return (
    <Tappable
      label={title}
      description={subtitle}
      className={`min-h-14 gap-3 rounded-2xl p-4 ${isCramped ? 'items-start' : 'flex-row items-center'}`}
      {...control}
    >
      {icon && !isCramped && <Icon name={icon} />}
      <View className={isCramped ? 'w-full' : 'flex-1'}>
        <AppText variant="strong">{title}</AppText>
        {subtitle && (
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (!isCramped && <Icon name="chevron-forward" tone="muted" size={20} />)}
    </Tappable>
  );
}
