import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { MeetingResponse } from '@/lib/api/generated';

import { useMeetingActions } from './useMeetingActions';
import { useMeetingPhase } from './useMeetingPhase';

/** The main action for the meeting's phase. */
export function MeetingFooter({ meeting }: { meeting: MeetingResponse }): ReactElement {
  const actions = useMeetingActions(meeting);
  switch (useMeetingPhase(meeting)) {
    case 'upcoming':
      return (
        <Button label="Enviar por WhatsApp" icon="logo-whatsapp" onPress={actions.sendInvitation} />
      );
    case 'open':
      return (
        <ButtonRow>
          <Button
            label="WhatsApp"
            icon="logo-whatsapp"
            variant="secondary"
            onPress={actions.sendInvitation}
          />
          <Button label="Entrar" icon="videocam" onPress={actions.joinCall} />
        </ButtonRow>
      );
    case 'ended':
      return <Button label="Reagendar con la misma liga" onPress={actions.openRescheduleForm} />;
    case 'cancelled':
      return <Button label="Agendar otra sesión" onPress={actions.openNewMeetingForm} />;
  }
}
