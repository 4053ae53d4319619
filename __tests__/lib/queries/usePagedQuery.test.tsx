import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createQueryClient } from '@/lib/queries/createQueryClient';
import { flattenPages } from '@/lib/queries/pagination';
import { usePagedQuery } from '@/lib/queries/usePagedQuery';

const PAGE_SIZE = 50;
const ROW_COUNT = 5000;

function runUntilSettled(action: () => unknown) {
  return act(async () => {
    action();
    await jest.runAllTimersAsync();
  });
}

/** Loads every page of a list whose cursor is the identifier of the last row of a page. */
async function renderLoadedList() {
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  let serverRows = Array.from({ length: ROW_COUNT }, (_, id) => ({ id, version: 1 }));
  const fetchPage = jest.fn(async ({ pageParam }) => {
    const cursor = typeof pageParam === 'string' ? Number(pageParam) : -Infinity;
    const remainingRows = serverRows.filter(({ id }) => id > cursor);
    const items = remainingRows.slice(0, PAGE_SIZE);
    const nextCursor = remainingRows.length > PAGE_SIZE ? String(items.at(-1)?.id) : null;
    return { items, nextCursor };
  });
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['rows'], queryFn: fetchPage }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });

  async function loadRemainingPages() {
    do {
      await runUntilSettled(() => result.current.fetchNextPage());
    } while (result.current.hasNextPage);
  }

  await loadRemainingPages();
  fetchPage.mockClear();
  return {
    fetchPage,
    loadRemainingPages,
    getRows: () => flattenPages(result.current.data),
    scrollToRow: (index: number) => runUntilSettled(() => result.current.setVisibleIndex(index)),
    /** Changes every row, adds `newRowIds`, and invalidates as a mutation does. */
    writeRows(newRowIds: number[] = []) {
      const ids = [...serverRows.map(({ id }) => id), ...newRowIds].sort((a, b) => a - b);
      serverRows = ids.map((id) => ({ id, version: 2 }));
      return runUntilSettled(() => queryClient.invalidateQueries());
    },
  };
}

it.each([
  { rowIndex: 0, expectedCount: 2 },
  { rowIndex: 2500, expectedCount: 3 },
  { rowIndex: 4990, expectedCount: 2 },
])(
  'sends $expectedCount requests after a write at row $rowIndex of 5,000',
  async ({ rowIndex, expectedCount }) => {
    const list = await renderLoadedList();
    await list.scrollToRow(rowIndex);

    await list.writeRows();

    expect(list.fetchPage).toHaveBeenCalledTimes(expectedCount);
  },
);

it('refreshes the visible row at its index when a row is added far above', async () => {
  const list = await renderLoadedList();
  await list.scrollToRow(2500);

  await list.writeRows([-1]);

  expect(list.getRows()[2500]).toEqual({ id: 2500, version: 2 });
});

it.each([2440, 0])('refreshes row %i on scrolling back to it', async (rowIndex) => {
  const list = await renderLoadedList();
  await list.scrollToRow(2500);
  await list.writeRows();

  await list.scrollToRow(rowIndex);

  expect(list.getRows()[rowIndex]).toEqual({ id: rowIndex, version: 2 });
});

it('sends no request on scrolling through fresh pages', async () => {
  const list = await renderLoadedList();

  await list.scrollToRow(2500);
  await list.scrollToRow(0);

  expect(list.fetchPage).not.toHaveBeenCalled();
});

it('neither skips nor repeats a row after an insertion shifts the pages', async () => {
  const list = await renderLoadedList();
  await list.scrollToRow(2500);
  await list.writeRows([2510.5]);

  await list.loadRemainingPages();

  const ids = list.getRows().map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([ROW_COUNT + 1, ROW_COUNT + 1]);
});
