import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../components/Box';
import { IconButton } from '../components/Button';
import { Header } from '../components/Header';
import { PillSwitch } from '../components/PillSwitch';
import { LabelFoodList } from '../components/Saved/LabelFoodList';
import { SavedMealList } from '../components/Saved/SavedMealList';
import { Screen } from '../components/Screen';
import { EMPTY_SAVED_FILTER, SAVED_SECTIONS } from '../constants/savedMeal.constant';
import { useOpenDraft } from '../hooks/useOpenDraft';
import type { TabScreenProps } from '../navigation/route.type';
import type { SavedSection } from '../types/savedMeal.type';

export function SavedScreen({ navigation }: TabScreenProps<'Saved'>) {
  const { t } = useTranslation();
  const { openNewSavedMeal } = useOpenDraft();
  const [section, setSection] = useState<SavedSection>('favorite');
  const [filter, setFilter] = useState(EMPTY_SAVED_FILTER);

  function selectSection(nextSection: SavedSection): void {
    setSection(nextSection);
    setFilter(EMPTY_SAVED_FILTER);
  }

  function createRecord(): void {
    // A filter would hide the new record.
    setFilter(EMPTY_SAVED_FILTER);
    if (section === 'label') {
      navigation.navigate('LabelFood', {});
    } else {
      openNewSavedMeal(section);
    }
  }

  const listProps = { filter, onFilterChange: setFilter, onCreate: createRecord };
  const createButton = (
    <IconButton icon="plus" label={t(`saved.sections.${section}.create`)} onPress={createRecord} />
  );
  return (
    <Screen
      header={<Header isTab actions={createButton} title={t('saved.title')} />}
      testID="saved-screen"
    >
      <Box paddingX="md" paddingY="sm">
        <PillSwitch
          label={t('saved.sectionSwitch')}
          options={SAVED_SECTIONS.map(value => ({
            value,
            label: t(`saved.sections.${value}.name`),
          }))}
          value={section}
          onChange={selectSection}
        />
      </Box>
      {section === 'label' ? (
        <LabelFoodList {...listProps} />
      ) : (
        <SavedMealList key={section} kind={section} {...listProps} />
      )}
    </Screen>
  );
}
