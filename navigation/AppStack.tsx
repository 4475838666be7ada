import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { usePalette } from '../components/PaletteScope';
import identity from '../config/identity.json';
import { useDevice } from '../contexts/DeviceContext';
import { CallModeScreen } from '../screens/CallModeScreen';
import { callLink } from './callLink';
import { LaterScreen } from './later';
import { MainRoute } from './MainRoute';
import { NO_STOCK_HEADER, type StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const LATER_ROUTES = ['Plan', 'Contact', 'Player', 'Invitation', 'Reminders', 'FridgeCard', 'About', 'AlreadyPaid'] as const;

const DOCUMENT_TITLE = { formatter: (): string => identity.name };

export function AppStack(): ReactNode {
  const { phone } = useDevice();
  const { page } = usePalette();
  const linking = useMemo(() => callLink(phone), [phone]);
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={NO_STOCK_HEADER}>
        <Stack.Screen name="Main" component={MainRoute} />
        {/* No slide to wait for, and no swipe for a shaking hand to set off. */}
        <Stack.Screen name="CallMode" getComponent={() => CallModeScreen} options={{ animation: 'none', gestureEnabled: false }} />
        {LATER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} component={LaterScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
