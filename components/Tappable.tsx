import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { isSecondTap, pressOnSpace } from './touch';

interface Props extends Pick<PressableProps, 'aria-checked' | 'aria-expanded' | 'aria-selected'> {
  label: string;
  /** What else is written on it, for a screen reader to say after the name. */
  description?: string;
  onPress(): void;
  role?: 'button' | 'switch' | 'checkbox' | 'radio' | 'tab';
  disabled?: boolean;
  className: string;
  children: ReactNode;
}

/** Under every control: it cannot be made without a name, shows that it was pressed, and takes a shaky double tap as one. */
export function Tappable({ label, description, onPress, role = 'button', disabled = false, className, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      disabled={disabled}
      onPress={(event) => isSecondTap(event) || onPress()}
      className={`active:opacity-70 ${disabled && role === 'button' ? 'opacity-50' : ''} ${className}`}
      {...(role === 'button' || disabled ? {} : pressOnSpace(onPress))}
      {...rest}
    />
  );
}
