import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../model/records';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { PickerField } from './PickerField';
import { useIsCramped } from './room';

const LABEL = 'Day of the month';
const DAYS = Array.from({ length: LIMITS.reminderDay }, (_, index) => index + 1);

export function DayOfMonthField({ day: chosen, onChange }: { day: number; onChange(day: number): void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isCramped = useIsCramped();

  function choose(day: number): void {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <>
      <PickerField label={LABEL} hint="1 to 28, so that every month has one" shown={String(chosen)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Overlay title={LABEL} placement="sheet" onClose={() => setIsOpen(false)}>
          <View className="flex-row flex-wrap gap-2">
            {DAYS.map((day) => (
              <Button
                key={day}
                label={String(day)}
                look={day === chosen ? 'filled' : 'plain'}
                onPress={() => choose(day)}
                className={isCramped ? 'min-w-20' : 'min-w-16'}
              />
            ))}
          </View>
          <Button label="Cancel" look="plain" onPress={() => setIsOpen(false)} />
        </Overlay>
      )}
    </>
  );
}
