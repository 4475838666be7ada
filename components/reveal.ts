import { createContext, type RefObject, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Scrolls the surrounding screen until a view can be seen. */
export const RevealContext = createContext<(view: View) => void>(() => {});

/** Brings the view with the returned ref into sight whenever `trigger` changes to something truthy. */
export function useReveal(trigger: unknown): RefObject<View | null> {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (trigger && view.current) reveal(view.current);
  }, [trigger, reveal]);
  return view;
}

/** Speaks on a phone. In a browser it does nothing, and `role="alert"` does the job. */
export function useAnnouncement(text: string | false | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true });
  }, [text]);
}
