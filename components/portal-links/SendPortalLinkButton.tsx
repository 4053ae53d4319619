import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CreditDetail } from '@/lib/api/generated';
import { useResolvePortalUrl } from '@/lib/queries/portalLinks';

import { UnavailableLinkSheet } from './UnavailableLinkSheet';
import { useLinkDelivery } from './useLinkDelivery';

export function SendPortalLinkButton({ credit }: { credit: CreditDetail }): ReactElement {
  const [isLinkUnavailable, setIsLinkUnavailable] = useState(false);
  const requireOnline = useRequireOnline();
  const resolveUrl = useResolvePortalUrl(credit.id);
  const { shareLink } = useLinkDelivery(credit);

  function sendLink(): void {
    resolveUrl.mutate(undefined, {
      onSuccess: (url) => (url === null ? setIsLinkUnavailable(true) : shareLink(url)),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <Button
        label="Enviar liga al cliente"
        icon="link-outline"
        isLoading={resolveUrl.isPending}
        onPress={requireOnline(sendLink)}
      />
      <UnavailableLinkSheet
        credit={credit}
        isVisible={isLinkUnavailable}
        onClose={() => setIsLinkUnavailable(false)}
      />
    </>
  );
}
