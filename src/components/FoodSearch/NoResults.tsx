import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { SearchScope } from '../../types/foodList.type';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const SCOPE_ICONS = {
  all: 'magnify',
  recent: 'history',
  saved: 'bookmark-outline',
  label: 'tag-outline',
} as const;

interface NoResultsProps {
  query: string;
  scope: SearchScope;
  onSearchAll: () => void;
}

export function NoResults({ query, scope, onSearchAll }: NoResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labelFoodButton = (
    <Button
      icon="tag-plus-outline"
      label={t('search.enterLabel')}
      onPress={() =>
        navigation.navigate('LabelFood', { initialName: upperFirst(query), addsToDraft: true })
      }
    />
  );

  if (query === '') {
    return (
      <EmptyState
        icon={SCOPE_ICONS[scope]}
        message={t(`search.empty.${scope}.message`)}
        title={t(`search.empty.${scope}.title`)}
      >
        {scope === 'label' && labelFoodButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="tag-outline" title={t('search.noMatch')}>
      {labelFoodButton}
      {scope !== 'all' && (
        <Button label={t('search.searchAll')} variant="tinted" onPress={onSearchAll} />
      )}
    </EmptyState>
  );
}
