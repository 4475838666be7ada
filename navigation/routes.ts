import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ContactParams } from '../screens/ContactScreen';
import type { PlayerParams } from '../screens/PlayerScreen';

export type TabRoutes = { Home: undefined; Contacts: undefined; Practice: undefined; Settings: undefined };

export type StackRoutes = {
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  CallMode: undefined;
  Plan: undefined;
  Contact: ContactParams;
  Player: PlayerParams;
  Invitation: undefined;
  Reminders: undefined;
  FridgeCard: undefined;
  About: undefined;
  AlreadyPaid: undefined;
};

/** Each screen draws its own title bar. Without `header`, the stock one is loaded even though it is not shown. */
export const NO_STOCK_HEADER = { headerShown: false, header: (): null => null };

// Types every screen's useNavigation() without the screen importing from this folder.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
