import { createContext, use } from 'react';

import type { DeviceAdapters } from './types';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const device = use(DeviceContext);
  if (device === null) {
    throw new Error('useDevice was called outside a DeviceContext provider');
  }
  return device;
}
