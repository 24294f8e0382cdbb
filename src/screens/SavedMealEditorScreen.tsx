import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { DraftItemList } from '../components/Draft/DraftItemList';
import { DraftSaveButton } from '../components/Draft/DraftSaveButton';
import { FormScreen } from '../components/FormScreen';
import { Header } from '../components/Header';
import { NameField } from '../components/SavedMealEditor/NameField';
import { PortionField } from '../components/SavedMealEditor/PortionField';
import { SavedMealTotals } from '../components/SavedMealEditor/SavedMealTotals';
import { SectionTitle } from '../components/SectionTitle';
import { useAppSelector } from '../hooks/useStore';
import type { DraftScreenProps } from '../navigation/route.type';
import { selectDraft } from '../store/draft.slice';

export function SavedMealEditorScreen({ navigation }: DraftScreenProps<'SavedMealEditor'>) {
  const { t } = useTranslation();
  const draft = useAppSelector(selectDraft);
  if (draft.kind !== 'savedMeal') {
    return null;
  }
  const { record: savedMeal, isNew } = draft;
  const title = isNew
    ? t(`meal.unnamed.${savedMeal.kind}`)
    : t(`saved.editor.titles.${savedMeal.kind}`);
  return (
    <FormScreen
      footer={<DraftSaveButton />}
      header={<Header title={title} />}
      testID="saved-meal-editor-screen"
    >
      <Card gap="sm" padding="sm">
        <NameField savedMeal={savedMeal} />
        {savedMeal.kind === 'batch' && <PortionField batch={savedMeal} />}
      </Card>
      <SectionTitle title={t('saved.editor.ingredients')} />
      <DraftItemList
        onAddFood={() => navigation.navigate('FoodSearch', undefined, { pop: true })}
      />
      {savedMeal.items.length > 0 && <SavedMealTotals savedMeal={savedMeal} />}
      {!isNew && <Banner message={t('labelFood.editNote')} />}
    </FormScreen>
  );
}
