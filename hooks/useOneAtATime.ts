import { useRef, useState } from 'react';

/** Ignores a job while another is running: a second picker, share sheet or purchase would throw. */
export function useOneAtATime(): { isBusy: boolean; run(job: () => Promise<void>): Promise<void> } {
  const running = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(job: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setIsBusy(true);
    try {
      await job();
    } finally {
      running.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, run };
}
