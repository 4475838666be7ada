import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useAfterFirstFrame } from '../hooks/useAfterFirstFrame';
import { HomeScreen } from '../screens/HomeScreen';
import { StorageTroubleScreen } from '../screens/StorageTroubleScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadHistory } from '../store/loading';
import { selectHasStarted } from '../store/selectors';
import { LaterScreen, LaterUpkeep } from './later';
import { NO_STOCK_HEADER, type TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** A browser leaves the other tabs behind the current one, where a keyboard would still reach them. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() || Platform.OS !== 'web' ? 'flex-1' : 'hidden'}>{children}</View>;
}

/** Reads the history and loads the rest of the app, once the first screen has been drawn. */
function AfterFirstScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isDrawn = useAfterFirstFrame();
  useEffect(() => {
    if (isDrawn) void dispatch(loadHistory());
  }, [dispatch, isDrawn]);
  return isDrawn && <LaterUpkeep />;
}

/** The bottom of the stack: the tabs, or what stands in for them. */
export function MainRoute(): ReactNode {
  const isRead = useAppSelector((state) => state.household.status === 'ready');
  const hasStarted = useAppSelector(selectHasStarted);
  if (!isRead) return <StorageTroubleScreen />;
  return (
    <>
      {hasStarted ? (
        <Tabs.Navigator
          tabBar={(props) => <TabBar {...props} />}
          screenLayout={({ children }) => <TabScene>{children}</TabScene>}
          screenOptions={NO_STOCK_HEADER}
        >
          <Tabs.Screen name="Home" component={HomeScreen} />
          <Tabs.Screen name="Contacts" component={LaterScreen} />
          <Tabs.Screen name="Practice" component={LaterScreen} />
          <Tabs.Screen name="Settings" component={LaterScreen} />
        </Tabs.Navigator>
      ) : (
        <WelcomeScreen />
      )}
      <AfterFirstScreen />
    </>
  );
}
