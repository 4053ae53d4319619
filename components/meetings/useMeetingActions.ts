import { router } from 'expo-router';

import { showToast } from '@/components/ui/toast';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import type { MeetingResponse } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';
import { buildCancellationMessage, buildInvitationMessage } from '@/lib/domain/meetings';
import { buildWhatsAppUrl } from '@/lib/domain/phone';

interface MeetingActions {
  joinCall: () => void;
  shareInvitation: () => void;
  sendInvitation: () => void;
  sendCancellation: () => void;
  openRescheduleForm: () => void;
  openNewMeetingForm: () => void;
  copyLink: () => void;
  addToCalendar: () => void;
}

export function useMeetingActions(meeting: MeetingResponse): MeetingActions {
  const { calendar, clipboard, linking, sharing } = useDevice();
  const openUrl = useOpenUrl();

  function sendWhatsAppMessage(message: string): Promise<void> {
    return openUrl(buildWhatsAppUrl(meeting.clientPhone, message));
  }

  async function copyLink(): Promise<void> {
    await clipboard.copyText(meeting.joinUrl);
    showToast('Liga copiada');
  }

  async function addToCalendar(): Promise<void> {
    const result = await calendar.addEvent({
      title: `Sesión con ${meeting.clientName}`,
      startsAt: new Date(meeting.startsAt),
      endsAt: new Date(meeting.endsAt),
      url: meeting.joinUrl,
      notes: `Entra a la videollamada con esta liga: ${meeting.joinUrl}`,
    });
    if (result === 'saved') showToast('Sesión agregada a tu calendario');
    if (result === 'denied') {
      showToast('Zaguán no tiene permiso para usar tu calendario.', {
        tone: 'danger',
        action: { label: 'Permitir', onPress: () => void linking.openSettings() },
      });
    }
  }

  return {
    // The phone's own browser, because an in-app one would need this app's microphone permission.
    joinCall: () => openUrl(meeting.joinUrl),
    shareInvitation: () => sharing.shareText(buildInvitationMessage(meeting)),
    sendInvitation: () => sendWhatsAppMessage(buildInvitationMessage(meeting)),
    sendCancellation: () => sendWhatsAppMessage(buildCancellationMessage(meeting)),
    openRescheduleForm: () => router.push(`/sheets/meeting-form?meetingId=${meeting.id}`),
    openNewMeetingForm: () => router.push(`/sheets/meeting-form?clientId=${meeting.clientId}`),
    copyLink,
    addToCalendar,
  };
}
