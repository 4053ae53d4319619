import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/spacing';
import { formatCents } from '@/lib/domain/money';
import { formatCount } from '@/lib/domain/text';

import type { PortfolioTotal } from './groupPortfolio';

interface PortfolioGroupRowProps {
  group: PortfolioTotal;
  subgroups: PortfolioTotal[];
  barPercent: number;
  onOpenClients: (filter: PortfolioTotal['filter']) => void;
}

/** A stage that expands into its banks, or a bank that expands into its stages. */
export function PortfolioGroupRow({
  group,
  subgroups,
  barPercent,
  onOpenClients,
}: PortfolioGroupRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={describeTotal(group)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.group}
      >
        <TotalLine
          total={group}
          variant="bodyStrong"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        />
        <View aria-hidden>
          <ProgressBar label={group.label} percent={barPercent} />
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.subgroups}>
          {subgroups.map((subgroup) => (
            <Touchable
              key={subgroup.label}
              aria-label={describeTotal(subgroup)}
              onPress={() => onOpenClients({ ...group.filter, ...subgroup.filter })}
              style={styles.subgroup}
            >
              <TotalLine total={subgroup} variant="body" icon="chevron-forward" />
            </Touchable>
          ))}
          <Button
            variant="text"
            label="Ver clientes"
            aria-label={`Ver clientes en ${group.label}`}
            onPress={() => onOpenClients(group.filter)}
            style={styles.allClients}
          />
        </View>
      )}
    </View>
  );
}

function describeTotal({ label, creditCount, requestedCents }: PortfolioTotal): string {
  return `${label}: ${formatCount(creditCount, 'crédito')}, ${formatCents(requestedCents)}`;
}

interface TotalLineProps {
  total: PortfolioTotal;
  variant: 'body' | 'bodyStrong';
  icon: IconName;
}

function TotalLine({ total, variant, icon }: TotalLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Row style={styles.texts}>
        <Text variant={variant} style={styles.label}>
          {total.label}
          <Text variant="caption" color="secondaryText">
            {` · ${total.creditCount.toLocaleString('es-MX')}`}
          </Text>
        </Text>
        <AmountText cents={total.requestedCents} variant={variant} />
      </Row>
      <Icon name={icon} size={16} color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs, paddingVertical: SPACING.md },
  subgroups: { paddingLeft: SPACING.md, marginTop: -SPACING.xs },
  subgroup: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  allClients: { alignSelf: 'flex-start' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
  label: { flexShrink: 1 },
});
