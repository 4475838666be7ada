import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { AppText } from '../components/AppText';
import { Button, type ButtonLook } from '../components/Button';
import { Overlay } from '../components/Overlay';

interface Question<Value> {
  title: string;
  message?: string;
  placement?: 'dialog' | 'sheet';
  choices: { label: string; value: Value; look?: ButtonLook }[];
  dismissLabel: string;
}

/** Resolves with the chosen value, or undefined if the question was dismissed or replaced by another. */
type Ask = <Value>(question: Question<Value>) => Promise<Value | undefined>;

const AskContext = createContext<Ask>(async () => undefined);

export const useAsk = (): Ask => useContext(AskContext);

/** Asks before something that cannot be undone. */
export function useConfirm(): (question: {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
}) => Promise<boolean> {
  const ask = useAsk();
  return async ({ confirmLabel, dismissLabel = 'Cancel', ...words }) =>
    (await ask({ ...words, choices: [{ label: confirmLabel, value: true, look: 'danger' }], dismissLabel })) ?? false;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question<unknown> | null>(null);
  const resolveOpen = useRef<(value?: unknown) => void>(undefined);
  useEffect(() => () => resolveOpen.current?.(), []);

  const ask = useCallback(<Value,>(asked: Question<Value>): Promise<Value | undefined> => {
    resolveOpen.current?.();
    setQuestion(asked);
    return new Promise((resolve) => {
      resolveOpen.current = resolve as (value?: unknown) => void;
    });
  }, []);

  function answer(value?: unknown): void {
    setQuestion(null);
    resolveOpen.current?.(value);
  }

  return (
    <AskContext value={ask}>
      {children}
      {question && (
        <Overlay title={question.title} placement={question.placement ?? 'dialog'} onClose={() => answer()}>
          {question.message && <AppText tone="muted">{question.message}</AppText>}
          {question.choices.map(({ label, value, look = 'tinted' }) => (
            <Button key={label} label={label} look={look} onPress={() => answer(value)} />
          ))}
          <Button label={question.dismissLabel} look="plain" onPress={() => answer()} />
        </Overlay>
      )}
    </AskContext>
  );
}
