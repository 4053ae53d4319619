import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RemindersSettingRow } from '@/components/reminders/RemindersSettingRow';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { ROLE_LABELS } from '@/constants/labels';
import { joinCaption } from '@/lib/domain/text';
import { useRefreshScreen } from '@/lib/queries/useRefreshScreen';
import { useCurrentUser } from '@/lib/session/useSession';

import { AgencySection } from './AgencySection';
import { BiometricLockRow } from './BiometricLockRow';
import { SignOutButton } from './SignOutButton';
import { ThemeControl } from './ThemeControl';
import { UploadMailRow } from './UploadMailRow';

export function SettingsScreen(): ReactElement {
  const user = useCurrentUser();
  const refreshScreen = useRefreshScreen();
  return (
    <TabScreen title="Ajustes" onRefresh={refreshScreen}>
      <RowGroup>
        <ListRow
          aria-label={`Tu perfil: ${user.name}`}
          leading={<Avatar name={user.name} size="large" />}
          title={user.name}
          caption={joinCaption(ROLE_LABELS[user.role], user.agencyName)}
          onPress={() => router.push('/sheets/profile-form')}
        />
      </RowGroup>

      {user.role === 'admin' && <AgencySection />}

      <SectionHeader title="Avisos" />
      <RowGroup>
        <RemindersSettingRow />
        <UploadMailRow />
      </RowGroup>

      <SectionHeader title="Seguridad" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="key-outline" tone="warning" />}
          title="Cambiar contraseña"
          onPress={() => router.push('/sheets/password-form')}
        />
        <BiometricLockRow />
      </RowGroup>

      <SectionHeader title="Apariencia" />
      <ThemeControl />

      <SignOutButton />
      <Text variant="caption" color="secondaryText" align="center">
        {joinCaption('Zaguán', `Versión ${Constants.expoConfig?.version ?? 'de desarrollo'}`)}
      </Text>
    </TabScreen>
  );
}
