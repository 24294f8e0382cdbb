import { union, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetState } from '../../hooks/useSheet';
import { useSingleFieldForm } from '../../hooks/useSingleFieldForm';
import { listTags, parseTags } from '../../rules/tag.rule';
import { useListSavedMealsQuery } from '../../store/savedMeal.api';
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
  const { data: savedMeals = [] } = useListSavedMealsQuery();
  const [knownTags] = useState(() => listTags(savedMeals));
  const [selectedTags, setSelectedTags] = useState(savedMeal.tags);
  const { control, isBusy, submitForm } = useSingleFieldForm({
    initialText: '',
    parseText: text => parseTags(text, knownTags),
    onSubmit: newTags => onSubmit(union(selectedTags, newTags)),
    onSuccess: sheet.close,
  });
  return (
    <SheetBody footer={<Button isBusy={isBusy} label={t('common.save')} onPress={submitForm} />}>
      <FormField
        autoCapitalize="none"
        control={control}
        enterKeyHint="done"
        hint={t('saved.tags.hint')}
        label={t('saved.tags.field')}
        name="text"
        onSubmitEditing={submitForm}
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
