/**
 * Parts of libraries that the app never runs, which a release bundle leaves out.
 * Expo's tree shaking would find some of them, but it is known to crash Reanimated in release builds.
 */
module.exports = [
  // Parsers and filters, for QR codes with a logo.
  /react-native-svg\/(src|lib\/module)\/(css\/|xml\.|elements\/filters\/)/,
  // Ready-made animations and transitions, but for the one that the contact list uses.
  /react-native-reanimated\/(src|lib\/module)\/(screenTransition\/|layoutReanimation\/default(Animations\/|Transitions\/(?!index|Linear)))/,
  // A version check that runs only in development.
  /react-native-reanimated\/scripts\/validate-worklets-version/,
  // Sorting in a wrapping row. The contacts are a grid of one column.
  /react-native-sortables\/(src|dist\/module)\/(providers\/flex\/|components\/SortableFlex)/,
  // Formatting while typing, and finding numbers in prose.
  /libphonenumber-js\/es6\/(AsYouType|PhoneNumberMatcher|(find|search)PhoneNumbersInText|legacy\/|formatIncomplete)/,
  // Push tokens and the code that would upload them.
  /expo-notifications\/build\/(DevicePushTokenAutoRegistration|getExpoPushTokenAsync|topicSubscription)/,
  // NativeWind's own dark mode, which in a browser brings in all of react-native-web.
  /react-native-css-interop\/dist\/runtime\/web\/(color-scheme|stylesheet|useColorScheme)/,
  // Animated lists, which a phone loads only on demand but react-native-web loads with everything else.
  /react-native-web\/dist\/vendor\/react-native\/Animated\/components\/Animated(Flat|Section)List/,
];
