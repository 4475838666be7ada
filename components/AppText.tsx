import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  score: 'text-score font-medium-face',
  title: 'text-title font-medium-face',
  figure: 'text-figure font-medium-face',
  heading: 'text-heading font-medium-face',
  strong: 'text-body font-medium-face',
  body: 'text-body font-regular-face',
  label: 'text-small font-medium-face',
  small: 'text-small font-regular-face',
  tab: 'text-tab font-medium-face',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  safe: 'text-safe',
  risky: 'text-risky',
  caution: 'text-caution',
  'on-fill': 'text-on-fill',
  'active-tab': 'text-active-tab',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  ref?: Ref<Text>;
}

export function AppText({ variant = 'body', tone = 'ink', centred, level, className = '', ...rest }: Props): ReactNode {
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  const look = `${VARIANTS[variant]} ${TONES[tone]} ${centred ? 'text-center' : 'text-left'}`;
  return <Text className={`min-w-0 max-w-full ${look} ${className}`} {...heading} {...rest} />;
}
