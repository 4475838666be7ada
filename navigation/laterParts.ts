// Everything that Home and Call Mode can start without. It is one module so that the bundler makes one file of it.
export { AboutScreen } from '../screens/AboutScreen';
export { AlreadyPaidScreen } from '../screens/AlreadyPaidScreen';
export { ContactScreen } from '../screens/ContactScreen';
export { ContactsScreen } from '../screens/ContactsScreen';
export { FridgeCardScreen } from '../screens/FridgeCardScreen';
export { InvitationScreen } from '../screens/InvitationScreen';
export { PlanScreen } from '../screens/PlanScreen';
export { PlayerScreen } from '../screens/PlayerScreen';
export { PracticeScreen } from '../screens/PracticeScreen';
export { RemindersScreen } from '../screens/RemindersScreen';
export { SettingsScreen } from '../screens/SettingsScreen';
export { Upkeep } from './Upkeep';
