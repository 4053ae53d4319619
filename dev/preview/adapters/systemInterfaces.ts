import type {
  CalendarAdapter,
  ClipboardAdapter,
  LinkingAdapter,
  SharingAdapter,
} from '@/lib/device/types';

import { isPermissionDenied, recordDeviceEvent } from '../deviceEvents';
import { showSystemNotice } from '../showSystemNotice';

export const sharing: SharingAdapter = {
  async shareText(message) {
    recordDeviceEvent({ type: 'shareText', message });
    const url = /https?:\/\/\S+/.exec(message)?.[0];
    showSystemNotice({
      title: 'Share sheet',
      text: message,
      link: url === undefined ? undefined : { href: url, label: 'Open the link' },
    });
  },

  async shareFile({ name, mimeType, uri }) {
    recordDeviceEvent({ type: 'shareFile', name, mimeType, uri });
    showSystemNotice({
      title: 'Share sheet',
      link: { href: uri, label: name, downloadName: name },
    });
  },
};

export const clipboard: ClipboardAdapter = {
  async copyText(text) {
    recordDeviceEvent({ type: 'copyText', text });
    // The browser's clipboard needs a secure context and a permission, so the notice shows the text.
    await Promise.allSettled([navigator.clipboard?.writeText(text)]);
    showSystemNotice({ title: 'Clipboard', text });
  },
};

export const linking: LinkingAdapter = {
  async openUrl(url) {
    recordDeviceEvent({ type: 'openUrl', url });
    showSystemNotice({ title: 'Another app opens', link: { href: url, label: url } });
    return true;
  },

  async openInAppBrowser(url) {
    recordDeviceEvent({ type: 'openInAppBrowser', url });
    showSystemNotice({ title: 'In-app browser', link: { href: url, label: url } });
  },

  async openSettings() {
    recordDeviceEvent({ type: 'openSettings' });
    showSystemNotice({ title: "The phone's settings open" });
  },
};

export const calendar: CalendarAdapter = {
  async addEvent(event) {
    if (isPermissionDenied('calendar')) {
      return 'denied';
    }
    recordDeviceEvent({ type: 'addCalendarEvent', event });
    showSystemNotice({ title: 'Calendar event', text: event.title });
    return 'saved';
  },
};
