import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { STAGE_TONES } from '@/constants/labels';
import type { Tone } from '@/constants/palette';
import { RADII, SPACING } from '@/constants/spacing';
import type { EventKind, HistoryEvent } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/domain/dates';
import { joinCaption } from '@/lib/domain/text';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

const EVENT_ICONS: Record<EventKind, { icon: IconName; tone: Tone }> = {
  created: { icon: 'add', tone: 'success' },
  edited: { icon: 'create-outline', tone: 'neutral' },
  note: { icon: 'chatbubble-outline', tone: 'warning' },
  stage: { icon: 'flag-outline', tone: 'info' },
  reassigned: { icon: 'swap-horizontal-outline', tone: 'neutral' },
  document_uploaded: { icon: 'cloud-upload-outline', tone: 'info' },
  document_approved: { icon: 'checkmark', tone: 'success' },
  document_rejected: { icon: 'close', tone: 'danger' },
  checklist: { icon: 'list-outline', tone: 'neutral' },
  portal_link: { icon: 'link-outline', tone: 'info' },
  commission: { icon: 'cash-outline', tone: 'success' },
  offer: { icon: 'git-compare-outline', tone: 'info' },
};

interface HistoryEventRowProps {
  event: HistoryEvent;
  isLast: boolean;
}

export function HistoryEventRow({ event, isLast }: HistoryEventRowProps): ReactElement {
  const styles = useStyles();
  const { icon, tone } = EVENT_ICONS[event.kind];
  return (
    <View accessible style={styles.row}>
      <View style={styles.marker}>
        <IconTile icon={icon} tone={event.toStage ? STAGE_TONES[event.toStage] : tone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Text variant="bodyStrong">{event.summary}</Text>
        <Text variant="caption" color="secondaryText">
          {joinCaption(event.byUserName ?? 'Cliente', formatDateTime(event.at))}
        </Text>
        {event.note !== null && (
          <View style={styles.note}>
            <Text selectable>{event.note}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center' },
  // The negative margin carries the line across the card's gap, to the next event.
  connector: { flex: 1, width: 2, marginBottom: -SPACING.sm, backgroundColor: colors.border },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: SPACING.sm },
  note: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.inset,
  },
}));
