import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterBar } from './FooterBar';
import { usePalette } from './PaletteScope';
import { useIsCramped } from './room';
import { ScrollArea, type ScrollAreaProps } from './ScrollArea';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface Props extends TitleBarProps, ScrollAreaProps {
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The tab bar keeps clear of the home bar for these screens. */
  inTabs?: boolean;
}

export function Screen({ title, onBack, action, footer, inTabs, children, ...scrolling }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const { page } = usePalette();
  const titleBar = <TitleBar title={title} onBack={onBack} action={action} />;
  return (
    <View role="main" className="flex-1 bg-panel" style={{ paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: page }}>
        {!isCramped && titleBar}
        <ScrollArea {...scrolling}>
          {isCramped && titleBar}
          <View className="w-full max-w-column grow gap-6 self-center p-4">{children}</View>
        </ScrollArea>
        {footer && <FooterBar>{footer}</FooterBar>}
      </KeyboardAvoidingView>
    </View>
  );
}
