import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { MeetingResponse } from '@/lib/api/generated';

import { useMeetingActions } from './useMeetingActions';

export function MeetingLinkCard({ meeting }: { meeting: MeetingResponse }): ReactElement {
  const { copyLink, shareInvitation } = useMeetingActions(meeting);
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">Liga de la videollamada</Text>
      <Text variant="caption" color="secondaryText" selectable>
        {meeting.joinUrl}
      </Text>
      <ButtonRow>
        <Button
          label="Compartir"
          icon="share-outline"
          variant="secondary"
          size="small"
          onPress={shareInvitation}
        />
        <Button
          label="Copiar"
          icon="copy-outline"
          variant="secondary"
          size="small"
          onPress={copyLink}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
