import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/spacing';
import { getAuthenticatedSource } from '@/lib/api/client';
import { useTheme } from '@/lib/theme/useTheme';

import type { ViewerPage } from './useViewerPages';

export function PageImage({ page, label }: { page: ViewerPage; label: string }): ReactElement {
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const path = `/files/${page.file.storageKey}/pages/${page.pageNumber}`;
  const source = useMemo(() => getAuthenticatedSource(path), [path]);

  if (status === 'failed') {
    return (
      <View style={styles.page}>
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title="No se pudo cargar esta página"
          hint="Los documentos no se guardan en el teléfono. Revisa tu conexión."
          action={{ label: 'Reintentar', icon: 'refresh', onPress: () => setStatus('loading') }}
        />
      </View>
    );
  }
  return (
    <View style={styles.page}>
      <Image
        accessible
        accessibilityLabel={`${label}, archivo ${page.fileNumber}, página ${page.pageNumber}`}
        source={source}
        // Identity documents must not reach the disk cache.
        cachePolicy="memory"
        contentFit="contain"
        // Zooming needs the full resolution, not that of the view.
        allowDownscaling={false}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={styles.image}
      />
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          accessibilityLabel="Cargando página"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: SPACING.sm },
  image: { flex: 1 },
});
