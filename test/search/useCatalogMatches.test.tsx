import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { FIRST_PAGE_SIZE } from '../../src/constants/limits.constant';
import { useCatalogMatches } from '../../src/hooks/useCatalogMatches';
import { createAppStore } from '../../src/store/app.store';
import { createTestPlatform } from '../support/platform.support';

const OPTIONS = { scope: 'all', language: 'en', recentIds: [] };

/** Holds each catalog statement that mentions `word`, until the returned function is called. */
function blockStatements({ databases }, word) {
  const { openCatalog } = databases;
  let releaseStatements;
  const release = new Promise(resolve => (releaseStatements = resolve));
  databases.openCatalog = async () => {
    const catalog = await openCatalog();
    return {
      async execute(sql, parameters) {
        if (String(parameters).includes(word)) {
          await release;
        }
        return catalog.execute(sql, parameters);
      },
    };
  };
  return releaseStatements;
}

async function renderMatches(platform, options) {
  const store = await createAppStore(platform);
  return renderHook(useCatalogMatches, {
    initialProps: options,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
}

test('a slow answer never replaces a newer one', async () => {
  const platform = createTestPlatform();
  const releaseStatements = blockStatements(platform, 'lentil');
  const { result } = await renderMatches(platform, OPTIONS);
  const slowSearch = result.current.changeQuery('lentils');
  await act(() => result.current.changeQuery('apple'));

  releaseStatements();
  await act(() => slowSearch);

  expect(result.current.data.query).toBe('apple');
});

test('a query that precedes the options is answered once they arrive', async () => {
  const { result, rerender } = await renderMatches(createTestPlatform(), undefined);
  await act(() => result.current.changeQuery('apple'));

  rerender(OPTIONS);

  await waitFor(() => expect(result.current.data?.query).toBe('apple'));
});

test('loadMore extends the answered query', async () => {
  const { result } = await renderMatches(createTestPlatform(), OPTIONS);
  await act(() => result.current.changeQuery('apple'));

  await act(() => result.current.loadMore(5));

  expect(result.current.data.foods).toHaveLength(FIRST_PAGE_SIZE + 5);
});

test('loadMore is ignored while a newer query is pending', async () => {
  const { result } = await renderMatches(createTestPlatform(), OPTIONS);
  await act(() => result.current.changeQuery('apple'));

  await act(() => Promise.all([result.current.changeQuery('milk'), result.current.loadMore(5)]));

  expect(result.current.data).toMatchObject({ query: 'milk', limit: FIRST_PAGE_SIZE });
});
