import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import type { AlertSectionName, CreditAlert, TaskSectionName } from '@/lib/api/generated';
import { countDaysBetween, formatRelativeDay, formatTimeAgo, getToday } from '@/lib/domain/dates';
import { formatExpiry } from '@/lib/domain/documents';
import { formatCount, joinCaption, pluralize } from '@/lib/domain/text';

export type SectionName = TaskSectionName | AlertSectionName;

export const SECTION_HEADINGS: Record<SectionName, { title: string; tone: Tone }> = {
  overdue: { title: 'Vencidas', tone: 'danger' },
  today: { title: 'Para hoy', tone: 'neutral' },
  unreviewed_documents: { title: 'Por revisar', tone: 'info' },
  missing_documents: { title: 'Documentos atrasados', tone: 'warning' },
  expiring_documents: { title: 'Documentos por vencer', tone: 'warning' },
  expired_links: { title: 'Ligas vencidas', tone: 'warning' },
  expiring_offers: { title: 'Autorizaciones por vencer', tone: 'warning' },
};

interface AlertPresentation {
  icon: IconName;
  formatCaption: (alert: CreditAlert) => string;
}

export const ALERT_PRESENTATIONS: Record<AlertSectionName, AlertPresentation> = {
  unreviewed_documents: {
    icon: 'document-text-outline',
    formatCaption: (alert) =>
      joinCaption(formatItems(alert), alert.since && formatTimeAgo(alert.since)),
  },
  missing_documents: {
    icon: 'time-outline',
    formatCaption: (alert) =>
      joinCaption(
        formatItems(alert),
        alert.since && `hace ${formatCount(countDaysBetween(alert.since, getToday()), 'día')}`,
      ),
  },
  expiring_documents: {
    icon: 'hourglass-outline',
    formatCaption: (alert) =>
      joinCaption(formatItems(alert), alert.expiresOn && formatExpiry(alert.expiresOn)),
  },
  expired_links: {
    icon: 'unlink-outline',
    formatCaption: ({ itemCount, since }) =>
      joinCaption(
        `${pluralize(itemCount, 'Falta', 'Faltan')} ${formatCount(itemCount, 'documento')}`,
        since && `venció ${formatRelativeDay(since)}`,
      ),
  },
  expiring_offers: {
    icon: 'ribbon-outline',
    formatCaption: (alert) =>
      joinCaption(alert.itemLabel, alert.expiresOn && formatExpiry(alert.expiresOn)),
  },
};

/** "INE y 2 más" */
function formatItems({ itemLabel, itemCount }: CreditAlert): string {
  return itemCount > 1 ? `${itemLabel} y ${itemCount - 1} más` : itemLabel;
}
