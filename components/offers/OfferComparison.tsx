import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { SPACING } from '@/constants/spacing';
import type { CreditDetail, OfferResponse } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';
import { getToday } from '@/lib/domain/dates';
import { ESTIMATE_DISCLAIMER } from '@/lib/domain/loan';
import { compareOffers, haveSameAmount } from '@/lib/domain/offers';
import { useChooseOffer } from '@/lib/queries/offers';

import { OfferColumn } from './OfferColumn';

/** Two columns fill the screen, and leave the edge of a third in view. */
const COLUMN_WIDTH_RATIO = 0.42;

interface OfferComparisonProps {
  credit: CreditDetail;
  offers: OfferResponse[];
}

export function OfferComparison({ credit, offers }: OfferComparisonProps): ReactElement | null {
  const { width } = useWindowDimensions();
  const { haptics } = useDevice();
  const requireOnline = useRequireOnline();
  const chooseOffer = useChooseOffer();
  const [candidate, setCandidate] = useState<OfferResponse>();
  const [isConfirming, setIsConfirming] = useState(false);
  const comparedOffers =
    credit.termYears === null ? [] : compareOffers(offers, credit.termYears, getToday());
  if (comparedOffers.length === 0) return null;
  const rankedOffers = comparedOffers.filter((offer) => !offer.hasExpired);

  function openDialog(offer: OfferResponse): void {
    chooseOffer.reset();
    setCandidate(offer);
    setIsConfirming(true);
  }

  function confirmChoice({ bankId, bankName }: OfferResponse): void {
    const onSuccess = (): void => {
      setIsConfirming(false);
      haptics.play('success');
      showToast(`Elegiste la oferta de ${bankName}`);
    };
    chooseOffer.mutate({ path: { credit_id: credit.id, bank_id: bankId } }, { onSuccess });
  }

  return (
    <>
      <SectionHeader title="Comparación" caption={`A ${credit.termYears} años`} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.columns}
      >
        {comparedOffers.map((offer) => (
          <OfferColumn
            key={offer.bankId}
            offer={offer}
            rankedOffers={rankedOffers}
            minWidth={width * COLUMN_WIDTH_RATIO}
            onChoose={credit.isEditable ? requireOnline(() => openDialog(offer)) : undefined}
          />
        ))}
      </ScrollView>
      <Text variant="caption" color="secondaryText">
        {rankedOffers.length > 1 && 'La estrella marca lo más bajo. '}
        {ESTIMATE_DISCLAIMER}
        {!haveSameAmount(rankedOffers) && ' Los montos son distintos: compara por tasa y CAT.'}
      </Text>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="checkmark-circle-outline"
        title={`¿Seguir con ${candidate?.bankName}?`}
        message="Será el banco de este crédito y el que pague la comisión."
        confirmLabel="Elegir oferta"
        isPending={chooseOffer.isPending}
        error={chooseOffer.error}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => candidate && confirmChoice(candidate)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  columns: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
