import 'react-native-gesture-handler/jestSetup';
import { AppState } from 'react-native';
import { resetHandset } from '../standIns/handset';

const mockModule = (name) => require('../standIns/expoModules')[name];

jest.mock('@react-native-async-storage/async-storage', () => mockModule('asyncStorage'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-contacts/legacy', () => mockModule('contacts'));
jest.mock('expo-file-system', () => mockModule('fileSystem'));
jest.mock('expo-haptics', () => mockModule('haptics'));
jest.mock('expo-keep-awake', () => mockModule('keepAwake'));
jest.mock('expo-linking', () => mockModule('linking'));
jest.mock('expo-local-authentication', () => mockModule('localAuthentication'));
jest.mock('expo-localization', () => mockModule('localization'));
jest.mock('expo-notifications', () => mockModule('notifications'));
jest.mock('expo-print', () => mockModule('print'));
jest.mock('expo-sharing', () => mockModule('sharing'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

let reportedErrors: unknown[];

beforeEach(() => {
  resetHandset();
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 10) });
  AppState.currentState = 'active';
  reportedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => reportedErrors.push(args.slice(0, 3)));
});

afterEach(() => expect(reportedErrors).toEqual([]));
