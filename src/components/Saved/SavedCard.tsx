import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constant';
import type { FoodGroup } from '../../types/food.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { FoodIcon } from '../FoodIcon';
import { Touchable } from '../Touchable';

interface SavedCardProps extends PropsWithChildren {
  name: string;
  caption: string;
  group: FoodGroup;
  cover?: ReactNode;
  onEdit: () => void;
  onOpenMenu: () => void;
}

/** The frame and heading of every card on the Saved tab. */
export function SavedCard(props: SavedCardProps) {
  const { name, caption, group, cover, onEdit, onOpenMenu, children } = props;
  const { t } = useTranslation();
  return (
    <Card gap="sm" padding="sm" testID="saved-card">
      {cover}
      <Box row>
        <Touchable accessibilityHint={t('common.edit')} style={styles.heading} onPress={onEdit}>
          <Box row gap="sm">
            <FoodIcon group={group} size={52} />
            <Box fill>
              <AppText size="subheading" weight="semibold">
                {name}
              </AppText>
              <AppText color="muted" numberOfLines={2} size="caption" testID="food-preview">
                {caption}
              </AppText>
            </Box>
          </Box>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={t('common.optionsFor', { name })}
          style={styles.menuButton}
          variant="muted"
          onPress={onOpenMenu}
        />
      </Box>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  menuButton: { alignSelf: 'flex-start', marginRight: -SPACING.sm },
});
