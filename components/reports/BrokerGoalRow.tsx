import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import type { BrokerTotal } from '@/lib/api/generated';
import { formatCents } from '@/lib/domain/money';
import { formatCount } from '@/lib/domain/text';

interface BrokerGoalRowProps {
  broker: BrokerTotal;
  isGoalComparable: boolean;
  onPress: () => void;
}

export function BrokerGoalRow({
  broker,
  isGoalComparable,
  onPress,
}: BrokerGoalRowProps): ReactElement {
  const { name, signedCents, signedCount, goalCents, progressPct } = broker;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <AmountText cents={signedCents} />
      </Row>
      {progressPct !== null && (
        <View aria-hidden>
          <ProgressBar label={`Meta de ${name}`} percent={progressPct} />
        </View>
      )}
      <Row>
        <Text variant="caption" color="secondaryText">
          {formatCount(signedCount, 'crédito')}
        </Text>
        {isGoalComparable && (
          <Text variant="caption" color="secondaryText">
            {goalCents === null ? 'Sin meta' : `${progressPct}% de ${formatCents(goalCents)}`}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  name: { flexShrink: 1 },
});
