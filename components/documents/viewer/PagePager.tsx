import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { Size } from '@/lib/domain/zoom';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { PageImage } from './PageImage';
import type { ViewerPage, ViewerPages } from './useViewerPages';
import { ZoomableView } from './ZoomableView';

interface PagePagerProps extends Pick<ViewerPages, 'pages' | 'pageIndex' | 'showPage'> {
  label: string;
  onPageLoadEnd: () => void;
}

function getPageKey({ file, pageNumber }: ViewerPage): string {
  return `${file.id}:${pageNumber}`;
}

/** Swipes through the pages. It mounts only the neighbours of the visible one. */
export function PagePager({
  pages,
  pageIndex,
  showPage,
  label,
  onPageLoadEnd,
}: PagePagerProps): ReactElement {
  const styles = useStyles();
  const list = useRef<FlatList<ViewerPage>>(null);
  const scrolledIndex = useRef(0);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  // A swipe has already moved the list. Only the buttons need it scrolled.
  useEffect(() => {
    if (scrolledIndex.current === pageIndex) return;
    scrolledIndex.current = pageIndex;
    list.current?.scrollToOffset({ offset: pageIndex * size.width, animated: false });
  }, [pageIndex, size.width]);

  function handleScroll(offset: number): void {
    const index = Math.max(Math.round(offset / size.width), 0);
    if (index === scrolledIndex.current || index >= pages.length) return;
    scrolledIndex.current = index;
    showPage(index);
  }

  return (
    <View
      testID="page-pager"
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && (
        <FlatList
          ref={list}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEnabled={!isZoomed}
          initialNumToRender={2}
          maxToRenderPerBatch={2}
          windowSize={3}
          scrollEventThrottle={32}
          data={pages}
          keyExtractor={getPageKey}
          getItemLayout={(_, index) => ({ index, length: size.width, offset: index * size.width })}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
          renderItem={({ item, index }) => (
            <ZoomableView size={size} isActive={index === pageIndex} onZoomChange={setIsZoomed}>
              <PageImage
                key={item.file.rotationDegrees}
                page={item}
                label={label}
                onLoadEnd={onPageLoadEnd}
              />
            </ZoomableView>
          )}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: { flex: 1, marginHorizontal: -SPACING.lg, backgroundColor: colors.border },
}));
