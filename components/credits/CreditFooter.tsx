import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SendPortalLinkButton } from '@/components/portal-links/SendPortalLinkButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CreditDetail } from '@/lib/api/generated';

export function CreditFooter({ credit }: { credit: CreditDetail }): ReactElement {
  const requireOnline = useRequireOnline();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Cambiar etapa"
        onPress={requireOnline(() => router.push(`/sheets/stage-change?creditId=${credit.id}`))}
      />
      <SendPortalLinkButton credit={credit} />
    </ButtonRow>
  );
}
