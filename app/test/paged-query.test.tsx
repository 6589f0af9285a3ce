import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { NetworkError } from '../src/api/errors';
import { createQueryClient } from '../src/api/query-client';
import { usePagedQuery } from '../src/api/use-paged-query';

jest.mock('../src/api/use-refetch-on-focus');

const PAGES = {
  first: { items: ['a'], nextCursor: 'second' },
  second: { items: ['b'], nextCursor: 'third' },
};

async function renderTwoPages() {
  const queryClient = createQueryClient();
  const fetchPage = jest.fn(async (cursor = 'first') => ({ ...PAGES[cursor] }));
  const { result } = renderHook(() => usePagedQuery(['list'], fetchPage), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.data).toEqual(['a']));
  act(() => result.current.loadNextPage());
  await waitFor(() => expect(result.current.data).toEqual(['a', 'b']));
  fetchPage.mockClear();
  return { queryClient, fetchPage, result };
}

test('a background refetch requests one page and keeps the others', async () => {
  const { queryClient, fetchPage } = await renderTwoPages();
  await act(() => queryClient.refetchQueries());
  expect(fetchPage).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryData(['list'])).toEqual([PAGES.first, PAGES.second]);
});

test('a changed first page drops the later pages', async () => {
  const { queryClient, fetchPage, result } = await renderTwoPages();
  fetchPage.mockResolvedValueOnce({ items: ['new'], nextCursor: 'first' });
  await act(() => queryClient.refetchQueries());
  await waitFor(() => expect(result.current.data).toEqual(['new']));
});

test('a pull to refresh drops the later pages', async () => {
  const { result } = await renderTwoPages();
  await act(() => result.current.refetch());
  await waitFor(() => expect(result.current.data).toEqual(['a']));
});

test('a failed next page is reported beside the loaded pages', async () => {
  const { fetchPage, result } = await renderTwoPages();
  fetchPage.mockRejectedValueOnce(new NetworkError());
  act(() => result.current.loadNextPage());
  await waitFor(() => expect(result.current).toMatchObject({ data: ['a', 'b'], error: expect.any(NetworkError) }));
});
