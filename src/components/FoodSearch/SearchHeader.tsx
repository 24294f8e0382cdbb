import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDraftName } from '../../hooks/useDraftName';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraft } from '../../store/draft.slice';
import { selectToday } from '../../store/environment.slice';
import { IconButton } from '../Button';
import { Header } from '../Header';

export const SearchHeader = memo(function SearchHeader() {
  const { t, formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const name = useDraftName();
  const today = useAppSelector(selectToday);
  const date = useAppSelector(state => {
    const { kind, record } = selectDraft(state);
    return kind === 'meal' ? record.date : undefined;
  });
  return (
    <Header
      actions={
        <IconButton
          icon="tag-plus-outline"
          label={t('labelFood.add')}
          onPress={() => navigation.navigate('LabelFood', { addsToDraft: true })}
        />
      }
      subtitle={date && formatRelativeDate(date, today)}
      title={name}
    />
  );
});
