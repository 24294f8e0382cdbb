import { LANGUAGES } from '../../src/constants/language.constant';
import { saveGoals } from '../../src/services/goal.service';
import { publishWidgetSnapshot } from '../../src/services/widget.service';
import { buildGoals, buildItem, createTestContext, logMeal, TODAY } from '../support/diary.support';
import { createTestFormatter, normalizeSpaces } from '../support/formatter.support';

async function publishDay({ labels = [], goals = buildGoals(84, 30), languageTag = 'en-US' }) {
  const context = createTestContext();
  if (goals) {
    await saveGoals(context, goals);
  }
  for (const label of labels) {
    await logMeal(context, [buildItem(label)]);
  }
  await publishWidgetSnapshot(context, TODAY, createTestFormatter(languageTag));
  return JSON.parse(normalizeSpaces(JSON.stringify(context.platform.widget.snapshots[0])));
}

const LUNCH = { protein: 42, fiber: 7.5 };

test("holds the day's totals and goals", async () => {
  expect(await publishDay({ labels: [LUNCH, LUNCH] })).toMatchObject({
    date: TODAY,
    protein: 84,
    fiber: 15,
    goals: { protein: 84, fiber: 30 },
  });
});

test('holds every text that a widget shows or speaks', async () => {
  const { content } = await publishDay({ labels: [LUNCH] });

  expect(content).toEqual({
    title: 'Today',
    proteinRing: { label: 'Protein', figure: '42', caption: 'of 84 g', progress: 0.5 },
    fiberRing: { label: 'Fiber', figure: '7.5', caption: 'of 30 g', progress: 0.25 },
    noGoalsText: null,
    accessibilityLabel:
      'Today. Protein, 42 g of 84 g, 42 g to go. Fiber, 7.5 g of 30 g, 22.5 g to go.',
  });
});

test('shows zero against the same goals once the date changes', async () => {
  const { zeroContent } = await publishDay({ labels: [LUNCH, { fiber: null }] });

  expect(zeroContent).toMatchObject({
    proteinRing: { figure: '0', caption: 'of 84 g', progress: 0 },
    fiberRing: { figure: '0', caption: 'of 30 g', progress: 0 },
  });
});

test('marks a total that includes an unknown value as a lower bound', async () => {
  const { content } = await publishDay({ labels: [{ fiber: 4 }, { fiber: null }] });

  expect([content.proteinRing.figure, content.fiberRing.figure]).toEqual(['20', '≥ 4']);
});

test('keeps an unknown total unknown', async () => {
  expect(await publishDay({ labels: [{ fiber: null }] })).toMatchObject({
    fiber: null,
    content: { fiberRing: { figure: '?', caption: 'unknown', progress: 0 } },
  });
});

test('does not round a missed goal up to met', async () => {
  const { content } = await publishDay({ labels: [{ fiber: 29.96 }] });

  expect(content.fiberRing.figure).toBe('29.9');
});

test('fills a ring no further once its goal is passed', async () => {
  const { content } = await publishDay({ labels: [{ fiber: 45 }] });

  expect(content.fiberRing).toMatchObject({ figure: '45', progress: 1 });
});

test('shows totals and a prompt before goals exist', async () => {
  const { content } = await publishDay({ labels: [LUNCH], goals: null });

  expect(content).toMatchObject({
    proteinRing: { figure: '42', caption: 'grams', progress: 0 },
    noGoalsText: 'Set goals',
    accessibilityLabel: 'Today. Protein, 42 g. Fiber, 7.5 g. No goals yet.',
  });
});

test("leaves out a goal's source", async () => {
  const snapshot = await publishDay({ goals: { ...buildGoals(84, 30), proteinSource: 'factor' } });

  expect(snapshot.goals).toEqual({ protein: 84, fiber: 30 });
});

test('follows the language and its number format', async () => {
  const { content } = await publishDay({ labels: [LUNCH], languageTag: 'de-DE' });

  expect(content).toMatchObject({
    title: 'Heute',
    fiberRing: { label: 'Ballaststoffe', figure: '7,5', caption: 'von 30 g' },
  });
});

test.each(LANGUAGES)('speaks both totals in %s', async language => {
  const { content } = await publishDay({
    labels: [{ protein: 41, fiber: 7 }],
    languageTag: `${language}-CH`,
  });

  expect(content.accessibilityLabel).toMatch(/ 41 g.* 7 g/);
});
