import { useState } from 'react';
import type { FieldError } from '../components/FieldFrame';
import type { SaveResult } from '../model/freeText';
import { useLeaveGuard } from './useLeaveGuard';
import { useOneAtATime } from './useOneAtATime';

type Errors<Draft> = Partial<Record<keyof Draft, FieldError>>;

export interface DraftForm<Draft> {
  draft: Draft;
  errors: Errors<Draft>;
  /** How many writes in a row have failed. */
  failures: number;
  change(changes: Partial<Draft>): void;
  submit(): Promise<void>;
  /** Runs a write, then closes the form or reports that it failed. */
  finishWith(write: () => Promise<SaveResult<keyof Draft & string>>): Promise<void>;
}

/** A form that closes only once it is stored. The draft lives in memory alone, as it may hold the phrase. */
export function useDraftForm<Draft extends object>(
  start: () => Draft,
  save: (draft: Draft) => Promise<SaveResult<keyof Draft & string>>
): DraftForm<Draft> {
  const [original] = useState(start);
  const [draft, setDraft] = useState(original);
  const [errors, setErrors] = useState<Errors<Draft>>({});
  const [failures, setFailures] = useState(0);
  const { run } = useOneAtATime();
  const close = useLeaveGuard({
    active: JSON.stringify(draft) !== JSON.stringify(original),
    title: 'Discard your changes?',
    message: 'What you typed has not been stored.',
    leaveLabel: 'Discard',
    stayLabel: 'Keep editing',
  });

  function change(changes: Partial<Draft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setErrors((current) => Object.fromEntries(Object.entries(current).filter(([field]) => !(field in changes))) as Errors<Draft>);
  }

  const finishWith: DraftForm<Draft>['finishWith'] = (write) =>
    run(async () => {
      const result = await write();
      if (result === 'saved') return close();
      const problems = result === 'notSaved' ? [] : Object.entries(result);
      setFailures((count) => (result === 'notSaved' ? count + 1 : 0));
      setErrors(Object.fromEntries(problems.map(([field, text]) => [field, text && { text }])) as Errors<Draft>);
    });

  return { draft, errors, failures, change, finishWith, submit: () => finishWith(() => save(draft)) };
}
