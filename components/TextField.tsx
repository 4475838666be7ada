import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { countCharacters, tidyText } from '../model/text';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps, inputBox } from './FieldFrame';

cssInterop(TextInput, { className: 'style' });

interface Props extends FieldFrameProps, Pick<TextInputProps, 'multiline' | 'inputMode' | 'autoCapitalize' | 'autoCorrect'> {
  value: string;
  onChange(value: string): void;
  /** Shows a count when near. It never stops typing, so that pasted text is not cut. */
  limit?: number;
  /** Stays one size and scrolls inside, for text that may be very long. */
  fixedHeight?: boolean;
}

export function TextField({ label, hint, error, value, onChange, limit, fixedHeight, ...input }: Props): ReactNode {
  const count = limit ? countCharacters(tidyText(value)) : 0;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={hint}
        {...{ 'aria-invalid': error !== undefined }}
        value={value}
        onChangeText={onChange}
        // The phone's autofill would offer the owner's own details, and may keep what is typed.
        autoComplete="off"
        importantForAutofill="no"
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`font-regular-face text-body text-ink ${inputBox(error)} ${fixedHeight ? 'h-40' : ''}`}
        {...input}
      />
      {limit !== undefined && count >= limit * 0.8 && (
        <AppText variant="small" tone={count > limit ? 'risky' : 'muted'}>
          {count} of {limit} characters
        </AppText>
      )}
    </FieldFrame>
  );
}
