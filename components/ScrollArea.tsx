import { type ReactNode, type RefObject, useCallback, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { FooterBar } from './FooterBar';
import { RevealContext } from './reveal';

export interface ScrollAreaProps {
  children: ReactNode;
  /** Whenever `original` is not wholly in view, `copy` is shown at the bottom. */
  pinned?: { original: RefObject<View | null>; copy: ReactNode };
  /** With no control inside, the area itself takes focus so that a keyboard can scroll it. */
  textOnly?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

const MARGIN = 12;

export function ScrollArea({ children, pinned, textOnly, scrollRef }: ScrollAreaProps): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  // `room` includes the pinned copy, so that showing the copy cannot change whether it is needed.
  const port = useRef({ top: 0, height: 0, room: 0 });
  const isRevealing = useRef(false);
  const [showsCopy, setShowsCopy] = useState(false);

  function track(changes: Partial<typeof port.current>): void {
    Object.assign(port.current, changes);
    if (!content.current) return;
    pinned?.original.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, room } = port.current;
      if (room > 0) setShowsCopy(y < top || y + height > top + room);
    });
  }

  const reveal = useCallback(
    (view: View): void => {
      // Of several that ask at once, such as a form's errors, the first wins.
      if (isRevealing.current) return;
      isRevealing.current = true;
      requestAnimationFrame(() => {
        isRevealing.current = false;
        if (!content.current) return;
        view.measureLayout(content.current, (_x, y, _width, height) => {
          const { top, height: visible } = port.current;
          const target = Math.min(y - MARGIN, Math.max(top, y + height + MARGIN - visible));
          if (visible > 0 && target !== top) scroller.current?.scrollTo({ y: target, animated: false });
        });
      });
    },
    [scroller]
  );

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => track({ room: nativeEvent.layout.height })}>
      <ScrollView
        ref={scroller}
        className="flex-1"
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        tabIndex={textOnly ? 0 : undefined}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => track({ top: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => track({ height: nativeEvent.layout.height })}
      >
        <View ref={content} collapsable={false} className="grow" onLayout={() => track({})}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {pinned && showsCopy && <FooterBar>{pinned.copy}</FooterBar>}
    </View>
  );
}
