import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsCramped } from './room';
import { Tappable } from './Tappable';

const LOOKS = {
  filled: { box: 'border-accent bg-accent', tone: 'on-fill' },
  tinted: { box: 'border-accent bg-accent-tint', tone: 'accent' },
  plain: { box: 'border-edge bg-panel', tone: 'ink' },
  danger: { box: 'border-risky bg-risky-tint', tone: 'risky' },
} as const;

export type ButtonLook = keyof typeof LOOKS;

interface Props {
  label: string;
  onPress(): void;
  look?: ButtonLook;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function Button({ label, look = 'filled', icon, className = '', ...rest }: Props): ReactNode {
  const { box, tone } = LOOKS[look];
  const isCramped = useIsCramped();
  return (
    <Tappable
      label={label}
      className={`min-h-14 max-w-full flex-row items-center justify-center gap-2 rounded-xl border px-3 py-2 ${box} ${className}`}
      {...rest}
    >
      {icon && !isCramped && <Icon name={icon} tone={tone} />}
      <AppText variant="strong" tone={tone} centred className="shrink">
        {label}
      </AppText>
    </Tappable>
  );
}
