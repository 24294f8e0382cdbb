import { act, renderHook, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { Provider } from 'react-redux';
import { useCatalogMatches } from '../../src/hooks/useCatalogMatches';
import { createAppStore } from '../../src/store/app.store';
import { createTestPlatform } from '../support/platform.support';

const buildRequest = query => ({ query, scope: 'all', language: 'en', limit: 1, recentIds: [] });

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

test('a slow answer never replaces a newer one', async () => {
  const platform = createTestPlatform();
  const releaseStatements = blockStatements(platform, 'lentil');
  const store = await createAppStore(platform);
  const { result, rerender } = renderHook(useCatalogMatches, {
    initialProps: buildRequest('lentils'),
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  rerender(buildRequest('apple'));
  await waitFor(() => expect(result.current.data?.query).toBe('apple'));

  releaseStatements();
  await act(() => delay(0));

  expect(result.current.data.query).toBe('apple');
});
