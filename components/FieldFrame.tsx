import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement, useReveal } from './reveal';

/** A new object for each refusal, so that the same error is scrolled to again on a second Save. */
export interface FieldError {
  text: string;
}

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: FieldError;
}

export const inputBox = (error: FieldError | undefined): string =>
  `min-h-14 w-full rounded-xl bg-panel px-4 py-3 ${error ? 'border-2 border-risky' : 'border border-edge'}`;

export function FieldFrame({ label, hint, error, children }: FieldFrameProps & { children: ReactNode }): ReactNode {
  const errorView = useReveal(error);
  useAnnouncement(error && `${label}: ${error.text}`);
  return (
    <View className="gap-1">
      <AppText variant="strong">{label}</AppText>
      {hint && (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      )}
      <View ref={errorView} collapsable={false} className="gap-1">
        {children}
        {error && (
          <View role="alert" className="flex-row gap-2">
            <Icon name="warning-outline" tone="risky" />
            <AppText variant="strong" tone="risky" className="flex-1">
              {error.text}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
