import { type ReactNode, useEffect, useRef } from 'react';
import { Image, Platform, type Text, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsCramped } from './room';
import { Tappable } from './Tappable';

export interface TitleBarProps {
  title: string;
  onBack?(): void;
  action?: ReactNode;
}

const LOGO_SIZE = { width: 40, height: 40 };

let isFirstScreen = true;

export function TitleBar({ title, onBack, action }: TitleBarProps): ReactNode {
  const heading = useRef<Text>(null);
  const isCramped = useIsCramped();
  // A phone moves its screen reader to a new screen; a browser has to be told.
  useEffect(() => {
    if (Platform.OS === 'web' && !isFirstScreen) heading.current?.focus();
    isFirstScreen = false;
  }, []);

  return (
    <View className="border-b border-rule bg-panel">
      <View className="min-h-16 w-full max-w-column flex-row flex-wrap content-center items-center gap-x-3 self-center px-4 py-1">
        {onBack && (
          <Tappable label="Back" onPress={onBack} className="-ml-3 -mr-2 h-14 w-14 items-center justify-center rounded-full">
            <Icon name="arrow-back" size={28} />
          </Tappable>
        )}
        {!onBack && !action && !isCramped && <Image source={require('../assets/logo.png')} style={LOGO_SIZE} aria-hidden />}
        <AppText ref={heading} variant="title" level={1} className="grow" {...{ tabIndex: -1 }}>
          {title}
        </AppText>
        {action}
      </View>
    </View>
  );
}
