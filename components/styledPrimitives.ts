// The bundler puts this in place of NativeWind's own list, which loads sixteen components before the first screen.
// A React Native component takes `className` only if it is named here, or where it is first used.

import { cssInterop } from 'nativewind';
import { Pressable, ScrollView, Text, View } from 'react-native';

cssInterop(View, { className: 'style' });
cssInterop(Text, { className: 'style' });
cssInterop(Pressable, { className: 'style' });
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
