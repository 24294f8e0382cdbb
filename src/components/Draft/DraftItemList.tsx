import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraft } from '../../store/draft.slice';
import { AmountPicker, type AmountRequest } from '../AmountPicker/AmountPicker';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { RuledCard } from '../RuledCard';
import { DraftItemRow } from './DraftItemRow';

/** The open draft's items. Each opens the amount picker, which can also remove it. */
export function DraftItemList({ onAddFood }: { onAddFood: () => void }) {
  const { t } = useTranslation();
  const items = useAppSelector(state => selectDraft(state).record.items);
  const picker = useSheet<AmountRequest>();
  const addButton = (
    <Button icon="plus" label={t('meal.addFood')} variant="tinted" onPress={onAddFood} />
  );

  return (
    <>
      {items.length === 0 ? (
        <EmptyState icon="bowl-mix-outline" title={t('meal.noFoods')}>
          {addButton}
        </EmptyState>
      ) : (
        <>
          <RuledCard>
            {items.map(item => (
              <DraftItemRow
                key={item.id}
                item={item}
                onPress={() => picker.open({ kind: 'edit', item })}
              />
            ))}
          </RuledCard>
          {addButton}
        </>
      )}
      <AmountPicker sheet={picker} />
    </>
  );
}
