import { useFormatter } from '../../hooks/useFormatter';
import { useInvalidFieldFocus } from '../../hooks/useInvalidFieldFocus';
import { useAppDispatch } from '../../hooks/useStore';
import { parseName } from '../../rules/name.rule';
import { updateDraft } from '../../store/draft.slice';
import type { SavedMeal } from '../../types/savedMeal.type';
import { TextField } from '../TextField';

export function NameField({ savedMeal: { kind, name } }: { savedMeal: SavedMeal }) {
  const { t, formatInputError } = useFormatter();
  const dispatch = useAppDispatch();
  const { inputRef, wasSaveAttempted } = useInvalidFieldFocus('name');
  // An empty name is not an error until the user tries to save it.
  const error = name !== '' || wasSaveAttempted ? parseName(name).error : undefined;
  return (
    <TextField
      ref={inputRef}
      enterKeyHint="done"
      error={error && formatInputError(error)}
      label={t('common.name')}
      placeholder={t(`saved.editor.nameExamples.${kind}`)}
      value={name}
      onChangeText={text => dispatch(updateDraft({ name: text }))}
    />
  );
}
