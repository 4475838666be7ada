import { type ReactNode, useContext } from 'react';
import { toCalendarDay } from '../model/dates';
import { FieldFrame, inputBox } from './FieldFrame';
import type { MomentFieldProps } from './MomentField';
import { SchemeContext } from './PaletteScope';

/** The browser's own date or time picker. */
export function MomentField({ mode, value, onChange, ...frame }: MomentFieldProps): ReactNode {
  return (
    <FieldFrame {...frame}>
      <input
        type={mode}
        aria-label={frame.label}
        aria-invalid={frame.error !== undefined}
        value={value ?? ''}
        max={mode === 'date' ? toCalendarDay(new Date()) : undefined}
        onChange={(event) => onChange(event.target.value || null)}
        className={`font-regular-face text-body text-ink ${inputBox(frame.error)}`}
        style={{ colorScheme: useContext(SchemeContext) }}
      />
    </FieldFrame>
  );
}
