import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps, inputBox } from './FieldFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** Looks like an input and opens a picker. */
export function PickerField({ shown, onPress, ...frame }: FieldFrameProps & { shown: string; onPress(): void }): ReactNode {
  return (
    <FieldFrame {...frame}>
      <Tappable
        label={frame.label}
        description={shown}
        onPress={onPress}
        className={`flex-row items-center gap-2 ${inputBox(frame.error)}`}
      >
        <AppText className="flex-1">{shown}</AppText>
        <Icon name="chevron-down" tone="muted" size={20} />
      </Tappable>
    </FieldFrame>
  );
}
