import { openBuiltCatalog } from '../../catalog/output.helper';
import { searchCatalog } from '../../src/services/catalog.service';

/** Opens the built catalog for the tests of one file. */
export function setUpCatalog() {
  let connection;
  beforeAll(async () => {
    connection = await openBuiltCatalog();
    await connection.execute('PRAGMA query_only = ON');
  });
  afterAll(() => connection.close());

  const catalog = { execute: (sql, parameters) => connection.execute(sql, parameters) };
  const searchFoods = (language, query, limit = 10) =>
    searchCatalog(catalog, { query, language, limit });
  const searchNames = async (language, query, limit) =>
    (await searchFoods(language, query, limit)).map(food => food.names.en);
  return { catalog, searchFoods, searchNames };
}
