import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConsequenceList } from '@/components/ui/ConsequenceList';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { useShareImportTemplate } from '@/lib/queries/imports';

import type { SpreadsheetPicker } from './useSpreadsheetPicker';

const EXPLANATIONS = [
  { icon: 'person-outline', text: 'Cada fila es un cliente. Bastan su nombre y su teléfono.' },
  {
    icon: 'home-outline',
    text: 'Con banco, producto y montos, también se crea su crédito. Los firmados cuentan en Números.',
  },
  {
    icon: 'eye-outline',
    text: 'Revisas todo antes de guardar, y lo que ya tienes no se duplica.',
  },
] as const;

export function ImportIntroduction({ picker }: { picker: SpreadsheetPicker }): ReactElement {
  const requireOnline = useRequireOnline();
  const shareTemplate = useShareImportTemplate();
  return (
    <StackScreen
      title="Importar clientes"
      footer={
        <>
          {picker.errorMessage && <Notice tone="danger" message={picker.errorMessage} />}
          <Button
            label={picker.isLoading ? 'Leyendo el archivo…' : 'Elegir archivo'}
            icon="folder-open-outline"
            isLoading={picker.isLoading}
            onPress={picker.pickFile}
          />
        </>
      }
    >
      <HeroCard>
        <Text variant="subtitle" color="heroText">
          Trae tu Excel tal como está
        </Text>
        <Text variant="caption" color="heroSecondaryText">
          Un archivo .xlsx o .csv de hasta 10 MB y 20,000 filas. Reconocemos las columnas por sus
          encabezados.
        </Text>
      </HeroCard>
      <ConsequenceList items={EXPLANATIONS} />
      <Button
        variant="secondary"
        icon="download-outline"
        label="Descargar plantilla"
        isLoading={shareTemplate.isPending}
        onPress={requireOnline(() => shareTemplate.mutate(undefined, { onError: showErrorToast }))}
      />
    </StackScreen>
  );
}
