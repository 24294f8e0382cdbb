import { updateCatalog } from '../catalog.updater';
import { openBuiltCatalog } from '../output.helper';
import { runCommand } from './command.helper';

const DEPTH_GROUPS = ['sauces', 'supplements', 'cereals', 'juices', 'milks'];

runCommand(async () => {
  const { foodCount } = await updateCatalog();
  const catalog = await openBuiltCatalog();
  const sources = await catalog.execute<{ source: string; count: number }>(
    `SELECT data ->> 'source' AS source, count(*) AS count FROM food GROUP BY source`,
  );
  const everydayFoods = await catalog.execute<{ food_group: string }>(
    `SELECT data ->> 'group' AS food_group FROM everyday_food JOIN food USING (food_number)`,
  );
  const countGroup = (group: string) =>
    everydayFoods.filter(row => row.food_group === group).length;

  console.log(
    JSON.stringify({
      total: foodCount,
      bySource: Object.fromEntries(sources.map(({ source, count }) => [source, count])),
      everyday: everydayFoods.length,
      depth: Object.fromEntries(DEPTH_GROUPS.map(group => [group, countGroup(group)])),
    }),
  );
});
