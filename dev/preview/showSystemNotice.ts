import { PALETTES } from '@/constants/palette';
import { FONT_FAMILIES } from '@/constants/typography';

const COLORS = PALETTES.dark;
const NOTICE_ID = 'system-notice';
const NOTICE_DURATION_MS = 12_000;
const NOTICE_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 9999; padding: 12px 16px;
  border-radius: 12px; background: ${COLORS.inset}; color: ${COLORS.text};
  font: 15px/1.4 ${FONT_FAMILIES.regular}; white-space: pre-wrap; overflow-wrap: anywhere;`;

interface SystemNotice {
  title: string;
  text?: string;
  link?: { href: string; label: string; downloadName?: string };
}

/** Shows a person what the phone's own interface would have shown. A click dismisses it. */
export function showSystemNotice({ title, text, link }: SystemNotice): void {
  // Automated browsers read `window.deviceEvents`, and the notice would cover their targets.
  if (navigator.webdriver) {
    return;
  }
  const notice = document.createElement('aside');
  notice.id = NOTICE_ID;
  notice.style.cssText = NOTICE_STYLE;
  notice.append([title, text].filter(Boolean).join('\n'));
  if (link) {
    notice.append('\n', createAnchor(link));
  }
  notice.addEventListener('click', () => notice.remove());
  document.getElementById(NOTICE_ID)?.remove();
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

function createAnchor({ href, label, downloadName }: NonNullable<SystemNotice['link']>): Node {
  const anchor = Object.assign(document.createElement('a'), { href, target: '_blank' });
  anchor.textContent = label;
  anchor.style.color = COLORS.success;
  if (downloadName) {
    anchor.download = downloadName;
  }
  return anchor;
}
