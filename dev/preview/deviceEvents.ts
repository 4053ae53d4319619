import type { CalendarEvent, LocalNotification } from '@/lib/device/types';

/** What the app asked of the phone. Tests read these from `window.deviceEvents`. */
export type DeviceEvent =
  | { type: 'shareText'; message: string }
  | { type: 'shareFile'; name: string; mimeType: string | null; uri: string }
  | { type: 'copyText'; text: string }
  | { type: 'openUrl'; url: string }
  | { type: 'openInAppBrowser'; url: string }
  | { type: 'openSettings' }
  | { type: 'addCalendarEvent'; event: CalendarEvent }
  | { type: 'scheduleNotifications'; notifications: readonly LocalNotification[] };

export type DevicePermission = 'camera' | 'photos' | 'calendar' | 'notifications' | 'biometrics';

declare global {
  interface Window {
    deviceEvents?: DeviceEvent[];
    /** The permissions that the stand-ins refuse. */
    deniedPermissions?: DevicePermission[];
  }
}

export function recordDeviceEvent(event: DeviceEvent): void {
  (window.deviceEvents ??= []).push(event);
}

export function isPermissionDenied(permission: DevicePermission): boolean {
  return window.deniedPermissions?.includes(permission) ?? false;
}
