import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  kind?: 'switch' | 'checkbox' | 'radio';
  value: boolean;
  onChange(value: boolean): void;
}

/** Drawn here rather than with the system's switch, so that the whole row is one large control. */
function Mark({ kind, value }: Required<Pick<Props, 'kind' | 'value'>>): ReactNode {
  if (kind === 'switch') {
    return (
      <View className={`h-8 w-14 justify-center rounded-full px-1 ${value ? 'items-end bg-accent' : 'bg-edge'}`}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-panel">
          {value && <Icon name="checkmark" tone="accent" size={18} />}
        </View>
      </View>
    );
  }
  const shape = kind === 'radio' ? 'rounded-full' : 'rounded-lg';
  return (
    <View className={`h-8 w-8 items-center justify-center border-2 ${shape} ${value ? 'border-accent bg-accent' : 'border-edge'}`}>
      {value && <Icon name="checkmark" tone="on-fill" size={22} />}
    </View>
  );
}

export function ToggleRow({ kind = 'switch', value, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      role={kind}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View className={row.disabled ? 'opacity-40' : ''}>
          <Mark kind={kind} value={value} />
        </View>
      }
    />
  );
}
