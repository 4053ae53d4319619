import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { STAGE_LABELS, STAGE_TONES } from '@/constants/labels';
import { SPACING } from '@/constants/spacing';
import type { CreditSummary } from '@/lib/api/generated';
import { describeCreditProgress } from '@/lib/domain/creditText';

interface CreditSummaryCardProps {
  leading: ReactNode;
  title: string;
  caption: string;
  credit: CreditSummary | null;
  onPress: () => void;
}

/** A card with a credit's amount, stage and progress, under a client's or a bank's name. */
export function CreditSummaryCard({
  leading,
  title,
  caption,
  credit,
  onPress,
}: CreditSummaryCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.content}>
        <Row>
          <View style={styles.titles}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          </View>
          {credit && <AmountText cents={credit.signedCents ?? credit.requestedCents} />}
        </Row>
        {credit ? (
          <Row>
            <Badge label={STAGE_LABELS[credit.stage]} tone={STAGE_TONES[credit.stage]} />
            <Text variant="caption" color="secondaryText">
              {describeCreditProgress(credit)}
            </Text>
          </Row>
        ) : (
          <Badge label="Sin solicitud" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.xs },
  // The amount wraps below the titles rather than leave them narrower than this.
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * PixelRatio.getFontScale() },
});
