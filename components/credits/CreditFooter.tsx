import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SendPortalLinkButton } from '@/components/portal-links/SendPortalLinkButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CreditDetail } from '@/lib/api/generated';

/** On a narrower screen the full label would push the buttons onto two rows. */
const MIN_FULL_LABEL_WIDTH = 375;

export function CreditFooter({ credit }: { credit: CreditDetail }): ReactElement {
  const requireOnline = useRequireOnline();
  const { width } = useWindowDimensions();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={width < MIN_FULL_LABEL_WIDTH ? 'Etapa' : 'Cambiar etapa'}
        aria-label="Cambiar etapa"
        onPress={requireOnline(() => router.push(`/sheets/stage-change?creditId=${credit.id}`))}
      />
      <SendPortalLinkButton credit={credit} />
    </ButtonRow>
  );
}
