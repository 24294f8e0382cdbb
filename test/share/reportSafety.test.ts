import { markup, serializeMarkup } from '../../src/helpers/reportMarkup.helper';
import { saveGoals } from '../../src/services/goal.service';
import {
  buildGoals,
  buildItem,
  createTestContext,
  findCatalogFood,
  logMeal,
} from '../support/diary.support';
import { generateReport, listElements } from './report.support';

const MARKUP_NAMES = [
  '<img src=x onerror=alert(1)>',
  '</table><script>alert(1)</script>',
  'Tom &amp; "Jerry" <!-- {{count}}',
];

let context;

beforeEach(() => {
  context = createTestContext();
});

test.each(MARKUP_NAMES)('a meal named %s prints as text', async name => {
  await logMeal(context, [buildItem()], { name });

  const { rows, html } = await generateReport(context);

  expect(rows).toContainEqual([name, '1×', '10 g']);
  expect(html).not.toContain(name);
});

test.each(MARKUP_NAMES)('a food named %s prints as text', async name => {
  await logMeal(context, [buildItem({ name })]);

  const { rows, html } = await generateReport(context);

  expect(rows).toContainEqual([name, '1×', '10 g']);
  expect(html).not.toContain(name);
});

test('markup escapes quotes in an attribute value', () => {
  expect(serializeMarkup(markup`<p title="${`"'`}"></p>`)).toBe('<p title="&quot;&#39;"></p>');
});

test('markup escapes nested text exactly once', () => {
  const items = ['a & b'].map(text => markup`<li>${text}</li>`);

  expect(serializeMarkup(markup`<ul>${items}</ul>`)).toBe('<ul><li>a &amp; b</li></ul>');
});

test('the document refers to no address or external resource', async () => {
  const food = await findCatalogFood(context, 'lentils');
  await saveGoals(context, buildGoals(84, 30));
  await logMeal(context, [{ food, amount: food.defaultAmount }]);

  const { html } = await generateReport(context);

  expect(html).not.toMatch(/\/\/|\b(src|href)=|url\(|@import|@font-face|<script|<link/i);
});

test('the content security policy forbids scripts and requests', async () => {
  await logMeal(context, [buildItem()]);

  const { document } = await generateReport(context);
  const policy = listElements(document, 'meta').find(
    meta => meta.getAttribute('http-equiv') === 'Content-Security-Policy',
  );

  expect(policy.getAttribute('content')).toBe("default-src 'none'; style-src 'unsafe-inline'");
});

test('the source of a goal has no effect on the document', async () => {
  await logMeal(context, [buildItem()]);
  await saveGoals(context, buildGoals(84, 30));
  const { html: expectedHtml } = await generateReport(context);

  await saveGoals(context, {
    protein: 84,
    fiber: 30,
    proteinSource: 'protAge',
    fiberSource: 'who',
  });

  expect((await generateReport(context)).html).toBe(expectedHtml);
});

test('the file name holds the dates and no user text', async () => {
  await logMeal(context, [buildItem()], { name: '../private' });

  expect((await generateReport(context)).baseName).toBe('lupini-review-2027-01-01-2027-01-07');
});
