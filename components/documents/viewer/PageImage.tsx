import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/spacing';
import { getAuthenticatedSource } from '@/lib/api/client';
import { useTheme } from '@/lib/theme/useTheme';

import type { ViewerPage } from './useViewerPages';

interface PageImageProps {
  page: ViewerPage;
  label: string;
  /** Called when the page has loaded or failed. */
  onLoadEnd: () => void;
}

export function PageImage({ page, label, onLoadEnd }: PageImageProps): ReactElement {
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { storageKey, rotationDegrees } = page.file;
  // The server ignores the query, which gives each rotation its own entry in the memory cache.
  const path = `/files/${storageKey}/pages/${page.pageNumber}?rotation=${rotationDegrees}`;
  const source = useMemo(() => getAuthenticatedSource(path), [path]);

  if (status === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title="No se pudo cargar esta página"
          hint="Los documentos no se guardan en el teléfono. Revisa tu conexión."
          action={{ label: 'Reintentar', icon: 'refresh', onPress: () => setStatus('loading') }}
        />
      </ScrollView>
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
        onLoadEnd={onLoadEnd}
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
  failure: { flexGrow: 1, justifyContent: 'center', padding: SPACING.sm },
  image: { flex: 1 },
});
