import { startTransition, useEffect, useState } from 'react';

/** False until the screen has been drawn once. What is out of sight can wait for it, and gives way to a tap while it renders. */
export function useAfterFirstFrame(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setIsDrawn(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
}
