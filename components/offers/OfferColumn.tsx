import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/spacing';
import type { OfferResponse } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/domain/dates';
import { formatCents, formatPercent } from '@/lib/domain/money';
import { type ComparedOffer, isLowest } from '@/lib/domain/offers';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { OfferFigure } from './OfferFigure';

const NO_VALUE = 'Sin dato';

interface OfferColumnProps {
  offer: ComparedOffer<OfferResponse>;
  /** The offers that compete for the lowest figures. An expired offer is not among them. */
  rankedOffers: ComparedOffer[];
  minWidth: number;
  onChoose: (() => void) | undefined;
}

export function OfferColumn({
  offer,
  rankedOffers,
  minWidth,
  onChoose,
}: OfferColumnProps): ReactElement {
  const styles = useStyles();
  const { hasExpired } = offer;
  const columnWidth = { minWidth };
  const nameWidth = { maxWidth: minWidth };
  return (
    <Card style={[styles.column, columnWidth, offer.isChosen && styles.chosen]}>
      <Text role="heading" variant="heading" numberOfLines={1} style={nameWidth}>
        {offer.bankName}
      </Text>
      <OfferFigure
        label="Mensualidad"
        value={formatCents(offer.monthlyPaymentCents)}
        variant="subtitle"
        isLowest={isLowest(offer, rankedOffers, 'monthlyPaymentCents')}
      />
      <Divider />
      <OfferFigure label="Monto" value={formatCents(offer.authorizedCents)} />
      <OfferFigure
        label="Tasa anual"
        value={formatPercent(offer.annualRatePct)}
        isLowest={isLowest(offer, rankedOffers, 'annualRatePct')}
      />
      <OfferFigure
        label="CAT"
        value={offer.catPct === null ? NO_VALUE : formatPercent(offer.catPct)}
        isLowest={isLowest(offer, rankedOffers, 'catPct')}
      />
      <OfferFigure
        label="Intereses totales"
        value={formatCents(offer.totalInterestCents)}
        isLowest={isLowest(offer, rankedOffers, 'totalInterestCents')}
      />
      <OfferFigure
        label={hasExpired ? 'Venció' : 'Vence'}
        value={offer.expiresOn === null ? NO_VALUE : formatShortDate(offer.expiresOn)}
        color={hasExpired ? 'danger' : undefined}
      />
      {offer.isChosen && (
        <View style={styles.chosenLabel}>
          <Icon name="checkmark-circle" color="success" />
          <Text variant="bodyStrong" color="success">
            Elegida
          </Text>
        </View>
      )}
      {!offer.isChosen && !hasExpired && onChoose && (
        <Button
          size="small"
          variant="secondary"
          label="Elegir"
          aria-label={`Elegir ${offer.bankName}`}
          onPress={onChoose}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flexGrow: 1, padding: SPACING.md },
  chosen: { borderColor: colors.primary },
  chosenLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
}));
