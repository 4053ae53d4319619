import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { useUpdateProfile } from '@/lib/queries/profile';
import { useCurrentUser } from '@/lib/session/useSession';

export function UploadMailRow(): ReactElement {
  const user = useCurrentUser();
  const requireOnline = useRequireOnline();
  const updateProfile = useUpdateProfile();
  const pendingValue = updateProfile.isPending
    ? updateProfile.variables.body.uploadMailEnabled
    : undefined;
  return (
    <SwitchRow
      leading={<IconTile icon="mail-outline" tone="info" />}
      title="Aviso por correo"
      caption="Cuando un cliente sube documentos"
      value={pendingValue ?? user.uploadMailEnabled}
      onValueChange={requireOnline((uploadMailEnabled: boolean) =>
        updateProfile.mutate({ body: { uploadMailEnabled } }, { onError: showErrorToast }),
      )}
    />
  );
}
