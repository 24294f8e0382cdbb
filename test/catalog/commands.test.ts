/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../catalog/paths.constant';

function runScript(scriptArguments, options) {
  return spawnSync('npm', ['run', '-s', ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    ...options,
  });
}

describe('catalog --release', () => {
  it('refuses the starter catalog', () => {
    const env = { ...process.env, FOOD_TABLES_DIR: path.join(__dirname, 'no-such-directory') };
    const { status, stderr } = runScript(['catalog', '--', '--release'], { env });

    expect(status).toBe(1);
    expect(stderr).toContain('cannot use the starter catalog');
  });
});

describe('catalog:search', () => {
  it('prints one line of JSON for each query', () => {
    const { stdout } = runScript(['catalog:search'], { input: 'es\tlentejas\nen\tqqqq\n' });
    const [lentils, noMatch] = stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line).results);

    expect(lentils).toHaveLength(10);
    expect(lentils[0]).toMatchObject({
      name: 'Lentejas, cocidas',
      nameEn: 'Lentils, cooked',
      fiber: 7.9,
    });
    expect(noMatch).toEqual([]);
  });
});

describe('catalog:stats', () => {
  let stats;

  beforeAll(() => {
    stats = JSON.parse(runScript(['catalog:stats']).stdout);
  });

  it('counts at least 1,200 everyday foods', () => {
    expect(stats.everyday).toBeGreaterThanOrEqual(1200);
  });

  it.each([
    [150, 'sauces'],
    [35, 'supplements'],
    [100, 'cereals'],
    [60, 'juices'],
    [70, 'milks'],
  ])('counts at least %i %s', (minCount, group) => {
    expect(stats.depth[group]).toBeGreaterThanOrEqual(minCount);
  });
});
