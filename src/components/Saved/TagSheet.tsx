import { union, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParsedForm } from '../../hooks/useParsedForm';
import type { SheetState } from '../../hooks/useSheet';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import { listTags, parseTags } from '../../rules/tag.rule';
import { useListSavedMealsQuery } from '../../store/savedMeal.api';
import type { ParsedForm } from '../../types/input.type';
import type { SavedMeal } from '../../types/savedMeal.type';
import { Box } from '../Box';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { FormField } from '../FormField';
import { Sheet, SheetBody } from '../Sheet';

interface TagSheetProps {
  savedMeal: SavedMeal;
  sheet: SheetState;
  /** If the returned promise rejects, the sheet stays open with the reason beside the field. */
  onSubmit: (tags: string[]) => Promise<void>;
}

export function TagSheet(props: TagSheetProps) {
  const { t } = useTranslation();
  const { savedMeal, sheet } = props;
  return (
    <Sheet
      isVisible={sheet.isVisible}
      subtitle={savedMeal.name}
      title={t('saved.tags.title')}
      onClose={sheet.close}
    >
      <TagForm {...props} />
    </Sheet>
  );
}

function TagForm({ savedMeal, sheet, onSubmit }: TagSheetProps) {
  const { t } = useTranslation();
  const { describeFailure } = useWriteFeedback();
  const { data: savedMeals = [] } = useListSavedMealsQuery();
  const [knownTags] = useState(() => listTags(savedMeals));
  const [selectedTags, setSelectedTags] = useState(savedMeal.tags);
  const form = useParsedForm(parseTagForm, { newTags: '' });

  function parseTagForm(fields: { newTags: string }): ParsedForm<typeof fields, string[]> {
    const { value, error } = parseTags(fields.newTags, knownTags);
    return error ? { errors: { newTags: error } } : { value };
  }

  const submitTags = form.handleSubmit(async newTags => {
    try {
      await onSubmit(union(selectedTags, newTags));
      sheet.close();
    } catch (error) {
      form.setError('newTags', { message: describeFailure(error) });
    }
  });

  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const isBusy = isSubmitting || isSubmitSuccessful;
  return (
    <SheetBody footer={<Button isBusy={isBusy} label={t('common.save')} onPress={submitTags} />}>
      <FormField
        autoCapitalize="none"
        control={form.control}
        enterKeyHint="done"
        hint={t('saved.tags.hint')}
        label={t('saved.tags.field')}
        name="newTags"
        onSubmitEditing={() => submitTags()}
      />
      <Box row wrap gap="xs">
        {knownTags.map(tag => (
          <Box key={tag} style={{ maxWidth: '100%' }}>
            <Chip
              icon="pound"
              isSelected={selectedTags.includes(tag)}
              label={tag}
              onPress={() => setSelectedTags(xor(selectedTags, [tag]))}
            />
          </Box>
        ))}
      </Box>
    </SheetBody>
  );
}
