import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useIsCramped } from '../components/room';
import { Tappable } from '../components/Tappable';
import { useAfterFirstFrame } from '../hooks/useAfterFirstFrame';

const ROWS = [
  [
    { name: 'Home', icon: 'home' },
    { name: 'Contacts', icon: 'people' },
  ],
  [
    { name: 'Practice', icon: 'school' },
    { name: 'Settings', icon: 'settings' },
  ],
] as const;

/** Our own bar, because the stock one cuts its labels at large text sizes. This one folds into two rows. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const current = state.routes[state.index]?.name;
  const isCramped = useIsCramped();
  // One frame later than the suspicious-call button, which nothing should hold up.
  if (!useAfterFirstFrame()) return null;
  return (
    <View role="navigation" className="border-t border-rule bg-panel" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row flex-wrap self-center">
        {ROWS.map((pair) => (
          <View key={pair[0].name} className={`grow flex-row ${isCramped ? 'w-full' : ''}`}>
            {pair.map(({ name, icon }) => {
              const isCurrent = name === current;
              const tone = isCurrent ? 'active-tab' : 'muted';
              return (
                <Tappable
                  key={name}
                  role="tab"
                  label={name}
                  // VoiceOver has no word for this role.
                  description={Platform.OS === 'ios' ? 'tab' : undefined}
                  aria-selected={isCurrent}
                  onPress={() => navigation.navigate(name)}
                  className={`grow items-center justify-center px-1 ${isCramped ? `min-h-12 basis-0 border-b-4 ${isCurrent ? 'border-active-tab' : 'border-transparent'}` : 'min-h-16 min-w-20'}`}
                >
                  {!isCramped && <Icon name={isCurrent ? icon : `${icon}-outline`} tone={tone} size={26} />}
                  <AppText variant="tab" tone={tone} centred className="shrink">
                    {name}
                  </AppText>
                </Tappable>
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}
