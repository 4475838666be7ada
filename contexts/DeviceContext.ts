import { createContext, useContext } from 'react';
import type { Device } from '../services/interfaces/Device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceContext above it');
  return device;
}
