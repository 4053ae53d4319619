import { type ReactElement, useState } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { MeetingResponse } from '@/lib/api/generated';
import { isActivePhase } from '@/lib/domain/meetings';

import { CancelMeetingDialog } from './CancelMeetingDialog';
import { MeetingHero } from './MeetingHero';
import { MeetingLinkCard } from './MeetingLinkCard';
import { MeetingParties } from './MeetingParties';
import { useMeetingActions } from './useMeetingActions';
import { useMeetingPhase } from './useMeetingPhase';

export function MeetingDetail({ meeting }: { meeting: MeetingResponse }): ReactElement {
  const phase = useMeetingPhase(meeting);
  const { addToCalendar, openRescheduleForm, sendCancellation } = useMeetingActions(meeting);
  const requireOnline = useRequireOnline();
  const [isCancelDialogVisible, setIsCancelDialogVisible] = useState(false);

  return (
    <>
      <MeetingHero meeting={meeting} phase={phase} />
      {phase === 'cancelled' && (
        <Notice
          tone="warning"
          title="Esta sesión se canceló"
          message="La liga ya no abre la llamada. Tu cliente no recibe ningún aviso automático."
          action={{ label: 'Avisarle por WhatsApp', onPress: sendCancellation }}
        />
      )}
      {isActivePhase(phase) && (
        <>
          <MeetingLinkCard meeting={meeting} />
          <RowGroup>
            <ListRow
              title="Agregar a mi calendario"
              leading={<IconTile icon="calendar-outline" tone="info" />}
              onPress={addToCalendar}
            />
            <ListRow
              title="Reagendar"
              leading={<IconTile icon="time-outline" tone="info" />}
              onPress={openRescheduleForm}
            />
            <ListRow
              title="Cancelar sesión"
              titleColor="danger"
              leading={<IconTile icon="close" tone="danger" />}
              trailing={null}
              onPress={requireOnline(() => setIsCancelDialogVisible(true))}
            />
          </RowGroup>
        </>
      )}
      <MeetingParties meeting={meeting} />
      <CancelMeetingDialog
        meetingId={meeting.id}
        isVisible={isCancelDialogVisible}
        onClose={() => setIsCancelDialogVisible(false)}
      />
    </>
  );
}
