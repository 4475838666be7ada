import { useState } from 'react';
import type { NoticeContent } from '../components/Notice';
import { useAppDispatch } from '../store/hooks';
import { startErrand } from '../store/lock';
import { useOneAtATime } from './useOneAtATime';

interface OutsideAction {
  notice: NoticeContent | null;
  /** `action` may give something to tell the user; `whenFailed` is told if it rejects. */
  perform(action: () => Promise<string | null>, whenFailed: string): void;
}

/** For handing over to the share sheet or the printer: one at a time, without tripping the lock, and with failures shown. */
export function useOutsideAction(): OutsideAction {
  const dispatch = useAppDispatch();
  const { run } = useOneAtATime();
  const [notice, setNotice] = useState<NoticeContent | null>(null);
  return {
    notice,
    perform: (action, whenFailed) =>
      run(async () => {
        setNotice(null);
        dispatch(startErrand());
        try {
          const text = await action();
          if (text) setNotice({ tone: 'accent', text });
        } catch {
          setNotice({ tone: 'risky', text: whenFailed });
        }
      }),
  };
}
