import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { getFoodKey } from '../../rules/food.rule';
import { filterByName } from '../../rules/search.rule';
import { useListLabelFoodsQuery } from '../../store/labelFood.api';
import { useGetRecentFoodsQuery } from '../../store/search.api';
import type { FoodAmount } from '../../types/food.type';
import type { LabelFood } from '../../types/labelFood.type';
import { LabelFoodCard } from './LabelFoodCard';
import { LabelFoodMenu } from './LabelFoodMenu';
import { LogAmountSheet } from './LogAmountSheet';
import { SavedList, type SavedListControls } from './SavedList';

export function LabelFoodList(controls: SavedListControls) {
  const navigation = useNavigation();
  const labelQuery = useListLabelFoodsQuery();
  const recentQuery = useGetRecentFoodsQuery();
  const menu = useSheet<LabelFood>();
  const amountSheet = useSheet<FoodAmount>();
  const labelFoods = labelQuery.data ?? [];
  const lastAmounts = recentQuery.data?.lastAmounts;

  const editLabelFood = useCallback(
    (labelFood: LabelFood) => navigation.navigate('LabelFood', { labelFood }),
    [navigation],
  );

  return (
    <>
      <SavedList
        {...controls}
        matches={filterByName(labelFoods, controls.filter.query, labelFood => labelFood.name)}
        queries={[labelQuery, recentQuery]}
        renderCard={labelFood => (
          <LabelFoodCard
            labelFood={labelFood}
            lastAmount={lastAmounts?.[getFoodKey({ kind: 'label', id: labelFood.id })]}
            onEdit={editLabelFood}
            onOpenMenu={menu.open}
            onPickAmount={amountSheet.open}
          />
        )}
        section="label"
        totalCount={labelFoods.length}
      />
      {menu.value && (
        <LabelFoodMenu
          isVisible={menu.isVisible}
          labelFood={menu.value}
          onClose={menu.close}
          onEdit={editLabelFood}
        />
      )}
      <LogAmountSheet sheet={amountSheet} />
    </>
  );
}
