import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback } from 'react';
import { AppText } from '../components/AppText';
import { Box } from '../components/Box';
import { IconButton } from '../components/Button';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useFormatter } from '../hooks/useFormatter';
import { useIsVeryLargeText } from '../hooks/useIsVeryLargeText';
import { useOpenDraft } from '../hooks/useOpenDraft';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { selectToday } from '../store/environment.slice';
import type { TabParams } from './route.type';

const TABS = {
  Today: { icon: 'silverware-variant', labelKey: 'common.tabs.today' },
  Week: { icon: 'chart-bar', labelKey: 'common.tabs.week' },
  Saved: { icon: 'bookmark-outline', labelKey: 'common.tabs.saved' },
  Settings: { icon: 'cog-outline', labelKey: 'common.tabs.settings' },
} as const;

const ADD_BUTTON_SIZE = 62;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const isVeryLargeText = useIsVeryLargeText();
  const { openNewMeal } = useOpenDraft();
  const today = useAppSelector(selectToday);
  const activeRoute = state.routes[state.index];

  const selectTab = useCallback(
    (name: keyof TabParams) => navigation.navigate(name, {}),
    [navigation],
  );

  /** A new meal goes to the day on screen, and saving it returns to that day's rings. */
  function addMeal(): void {
    if (activeRoute?.name === 'Today') {
      const params: TabParams['Today'] = activeRoute.params;
      openNewMeal(params?.date ?? today);
    } else {
      selectTab('Today');
      openNewMeal(today);
    }
  }

  function renderTabs(names: (keyof TabParams)[]) {
    return (
      // Equal halves center the add button, but the largest labels need halves of their own width.
      <Box row role="tablist" style={isVeryLargeText ? { flexGrow: 1 } : { flex: 1 }}>
        {names.map(name => (
          <TabButton
            key={name}
            isSelected={activeRoute?.name === name}
            name={name}
            onSelect={selectTab}
          />
        ))}
      </Box>
    );
  }

  return (
    <Box background="card" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <Box row paddingY="xs">
        {renderTabs(['Today', 'Week'])}
        <IconButton
          isRound
          icon="plus"
          label={t('meal.add')}
          variant="primary"
          onPress={addMeal}
          style={{
            width: ADD_BUTTON_SIZE,
            height: ADD_BUTTON_SIZE,
            marginTop: -ADD_BUTTON_SIZE / 2,
            borderWidth: 3,
            borderColor: colors.card,
            boxShadow: `0 4px 10px ${colors.strongShadow}`,
          }}
        />
        {renderTabs(['Saved', 'Settings'])}
      </Box>
    </Box>
  );
}

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onSelect: (name: keyof TabParams) => void;
}

const TabButton = memo(function TabButton({ name, isSelected, onSelect }: TabButtonProps) {
  const { t } = useFormatter();
  const { icon, labelKey } = TABS[name];
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      aria-selected={isSelected}
      role="tab"
      style={{ flexGrow: 1, alignItems: 'center', minHeight: 54 }}
      onPress={() => onSelect(name)}
    >
      <Icon color={color} name={icon} size={26} />
      <AppText color={color} size="tab" weight={isSelected ? 'bold' : 'regular'}>
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
});
