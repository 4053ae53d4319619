import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { BottomPaddingContext } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { formatTimeAgo } from '@/lib/domain/dates';
import { capitalize, joinCaption } from '@/lib/domain/text';

import { getFilePresentation } from '../presentation';
import type { ViewerPage, ViewerPages } from './useViewerPages';

interface PageCaptionProps extends ViewerPages {
  currentPage: ViewerPage;
}

/** Says which page is showing and where its file came from, between the paging buttons. */
export function PageCaption({
  pages,
  pageIndex,
  currentPage,
  showPage,
}: PageCaptionProps): ReactElement {
  const bottomPadding = { paddingBottom: use(BottomPaddingContext) - SPACING.xs };
  const { file, fileNumber, pageNumber } = currentPage;
  const fileCount = pages.at(-1)?.fileNumber ?? 1;
  const position = joinCaption(
    (fileCount > 1 || file.pageCount === 1) && `archivo ${fileNumber} de ${fileCount}`,
    file.pageCount > 1 && `página ${pageNumber} de ${file.pageCount}`,
  );
  const uploader = file.uploadedBy === 'client' ? 'Del cliente' : 'De la agencia';

  return (
    <View style={[styles.row, bottomPadding]}>
      {pages.length > 1 && (
        <IconButton
          icon="chevron-back"
          label="Página anterior"
          disabled={pageIndex === 0}
          onPress={() => showPage(pageIndex - 1)}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="captionStrong" align="center" aria-live="polite">
            {capitalize(position)}
          </Text>
          <Badge {...getFilePresentation(file)} />
        </View>
        <Text variant="caption" color="secondaryText" align="center">
          {joinCaption(uploader, formatTimeAgo(file.uploadedAt))}
        </Text>
      </View>
      {pages.length > 1 && (
        <IconButton
          icon="chevron-forward"
          label="Página siguiente"
          disabled={pageIndex === pages.length - 1}
          onPress={() => showPage(pageIndex + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
