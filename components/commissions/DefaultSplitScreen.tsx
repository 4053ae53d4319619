import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { useDefaultSplit } from '@/lib/queries/commissions';

import { ShareList } from './ShareList';

export function DefaultSplitScreen(): ReactElement {
  const query = useDefaultSplit();
  const requireOnline = useRequireOnline();
  const openEditor = requireOnline(() => router.push('/sheets/default-split-form'));
  return (
    <StackScreen
      title="Reparto de comisiones"
      onRefresh={query.refetch}
      footer={query.data && <Button label="Editar reparto" onPress={openEditor} />}
    >
      <Text color="secondaryText">
        Cada solicitud nueva empieza con este reparto. Los créditos que ya existen conservan el
        suyo.
      </Text>
      <QueryBoundary query={query}>{({ shares }) => <ShareList shares={shares} />}</QueryBoundary>
    </StackScreen>
  );
}
