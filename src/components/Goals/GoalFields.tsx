import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import type { GoalEditor } from '../../hooks/useGoalEditor';
import { GoalCard } from './GoalCard';
import { SuggestSheet } from './SuggestSheet';

export function GoalFields({ editor }: { editor: GoalEditor }) {
  return (
    <>
      {GOAL_NUTRIENTS.map(nutrient => (
        <GoalCard key={nutrient} editor={editor} nutrient={nutrient} />
      ))}
      <SuggestSheet sheet={editor.suggestSheet} onApply={editor.applySuggestion} />
    </>
  );
}
