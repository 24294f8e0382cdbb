import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDraftName } from '../../hooks/useDraftName';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraft } from '../../store/draft.slice';
import { selectToday } from '../../store/environment.slice';
import { BarTitle } from '../BarTitle';
import { IconButton } from '../Button';
import { BackButton, HeaderBar } from '../Header';
import { MealTitle } from '../Meal/MealTitle';

export const SearchHeader = memo(function SearchHeader() {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <BackButton />
      <DraftTitle />
      <IconButton
        icon="tag-plus-outline"
        label={t('labelFood.add')}
        onPress={() => navigation.navigate('LabelFood', { addsToDraft: true })}
      />
    </HeaderBar>
  );
});

function DraftTitle() {
  const { formatRelativeDate } = useFormatter();
  const { kind, record } = useAppSelector(selectDraft);
  const today = useAppSelector(selectToday);
  const name = useDraftName();
  return kind === 'meal' ? (
    <MealTitle
      name={record.name}
      period={record.period}
      subtitle={formatRelativeDate(record.date, today)}
    />
  ) : (
    <BarTitle size="heading" title={name} />
  );
}
