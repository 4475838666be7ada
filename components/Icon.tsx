import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type ColourRole, usePalette } from './PaletteScope';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ name, tone = 'ink', size = 24 }: { name: IconName; tone?: ColourRole; size?: number }): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
