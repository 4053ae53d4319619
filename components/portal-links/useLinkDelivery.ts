import { showErrorToast, showToast } from '@/components/ui/toast';
import type { CreditDetail } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';
import { buildWhatsAppUrl } from '@/lib/domain/phone';
import { buildInvitationMessage, buildReminderMessage } from '@/lib/domain/portalMessages';

import { listMissingDocuments } from './listMissingDocuments';

interface LinkDelivery {
  copyLink: (url: string) => void;
  /** Also copies the link, for apps that the share sheet does not list. */
  shareLink: (url: string) => void;
  /** Opens the client's WhatsApp chat with the list of missing documents. */
  sendReminder: (url: string | null) => void;
}

export function useLinkDelivery(credit: CreditDetail): LinkDelivery {
  const { clipboard, haptics, linking, sharing } = useDevice();

  async function copyLink(url: string): Promise<void> {
    await clipboard.copyText(url);
    haptics.play('success');
    showToast('Liga copiada');
  }

  async function shareLink(url: string): Promise<void> {
    await copyLink(url);
    await sharing.shareText(buildInvitationMessage(credit.clientName, url));
  }

  async function sendReminder(url: string | null): Promise<void> {
    const missingDocuments = listMissingDocuments(credit);
    const message = buildReminderMessage({ clientName: credit.clientName, missingDocuments, url });
    const isOpened = await linking.openUrl(buildWhatsAppUrl(credit.clientPhone, message));
    if (!isOpened) await sharing.shareText(message);
  }

  return {
    copyLink: (url) => void copyLink(url).catch(showErrorToast),
    shareLink: (url) => void shareLink(url).catch(showErrorToast),
    sendReminder: (url) => void sendReminder(url).catch(showErrorToast),
  };
}
