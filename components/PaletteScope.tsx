import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import palette from '../config/palette.json';

export type Scheme = keyof typeof palette;
export type ColourRole = keyof typeof palette.light;

export const SchemeContext = createContext<Scheme>('light');

/** For the few things that take a colour as a prop instead of a class. */
export const usePalette = (): Record<ColourRole, string> => palette[useContext(SchemeContext)];

const toVariables = (scheme: Scheme) =>
  vars(Object.fromEntries(Object.entries(palette[scheme]).map(([role, colour]) => [`--${role}`, colour])));
const VARIABLES = { light: toVariables('light'), dark: toVariables('dark') };

/** Gives the colour classes their values. A dialog needs its own, as a browser draws it outside the app's root. */
export function PaletteScope({ children, className }: { children: ReactNode; className: string }): ReactNode {
  return (
    <View className={className} style={VARIABLES[useContext(SchemeContext)]}>
      {children}
    </View>
  );
}
