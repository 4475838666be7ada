import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { EMERGENCY_HINT, EMERGENCY_LINE } from '../content/guidance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { useIsCramped } from './room';
import { Tappable } from './Tappable';

export function EmergencyLine({ dial }: { dial(digits: string): Promise<unknown> }): ReactNode {
  const [wasTapped, setWasTapped] = useState(false);
  const isCramped = useIsCramped();

  function openDialler(): void {
    // An iPhone may do nothing with an empty number and not say so, so the hint shows either way.
    setWasTapped(true);
    dial('').catch(() => {});
  }

  return (
    <View className="gap-2">
      <Tappable
        label={EMERGENCY_LINE}
        onPress={openDialler}
        className="min-h-14 flex-row items-center gap-3 rounded-xl border border-risky bg-risky-tint px-4 py-1"
      >
        {!isCramped && <Icon name="warning-outline" tone="risky" />}
        <AppText variant="label" tone="risky" className="flex-1">
          {EMERGENCY_LINE}
        </AppText>
      </Tappable>
      {wasTapped && <Notice kind="answer" tone="risky" icon="keypad-outline" text={EMERGENCY_HINT} />}
    </View>
  );
}
