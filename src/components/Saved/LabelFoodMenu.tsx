import { useTranslation } from 'react-i18next';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import { useRemoveLabelFoodMutation, useRestoreLabelFoodMutation } from '../../store/labelFood.api';
import type { LabelFood } from '../../types/labelFood.type';
import { MenuSheet, type MenuAction } from '../MenuSheet';

interface LabelFoodMenuProps {
  labelFood: LabelFood;
  isVisible: boolean;
  onClose: () => void;
  onEdit: (labelFood: LabelFood) => void;
}

export function LabelFoodMenu({ labelFood, onEdit, ...controls }: LabelFoodMenuProps) {
  const { t } = useTranslation();
  const { reportWrite } = useWriteFeedback();
  const [removeLabelFood] = useRemoveLabelFoodMutation();
  const [restoreLabelFood] = useRestoreLabelFoodMutation();

  function deleteLabelFood(): void {
    reportWrite(removeLabelFood(labelFood.id).unwrap(), () => ({
      message: t('common.deleted', { name: labelFood.name }),
      onUndo: () => restoreLabelFood(labelFood).unwrap(),
    }));
  }

  const actions: MenuAction[] = [
    { icon: 'pencil-outline', title: t('common.edit'), onPress: () => onEdit(labelFood) },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: deleteLabelFood,
    },
  ];
  return <MenuSheet actions={actions} title={labelFood.name} {...controls} />;
}
