import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { PaletteScope, SchemeContext } from '../components/PaletteScope';
import { CrampedContext } from '../components/room';
import { textScale } from '../components/textScale';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';

/** The narrowest screen, in points at normal text size, that has room for icons beside the words. */
const ROOMY_WIDTH = 260;

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const chosen = useAppSelector((state) => selectSettings(state).appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  const { width, fontScale } = useWindowDimensions();

  // So that the keyboard and the phone's own pickers match.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);

  return (
    <SchemeContext value={scheme}>
      <CrampedContext value={width / textScale(fontScale) < ROOMY_WIDTH}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <PaletteScope className="flex-1 bg-page">{children}</PaletteScope>
      </CrampedContext>
    </SchemeContext>
  );
}
