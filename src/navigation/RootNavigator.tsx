import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { CloseGapScreen } from '../screens/CloseGapScreen';
import { DayScreen } from '../screens/DayScreen';
import { GoalsScreen } from '../screens/GoalsScreen';
import { LabelFoodScreen } from '../screens/LabelFoodScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ShareCardScreen } from '../screens/ShareCardScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { WeeklyReviewScreen } from '../screens/WeeklyReviewScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { selectSettings } from '../store/preference.slice';
import type { Draft } from '../types/draft.type';
import { EDITOR_SCREENS } from './draft.route';
import { DraftNavigator } from './DraftNavigator';
import { linking } from './linking.config';
import type { RootParams } from './route.type';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootParams>();

function createDraftState(draft: Draft): InitialState {
  return {
    routes: [{ name: 'Tabs' }, { name: 'Draft', params: { screen: EDITOR_SCREENS[draft.kind] } }],
  };
}

interface RootNavigatorProps {
  /** The draft that was open when the app last stopped. The app starts on its editor. */
  restoredDraft: Draft | null;
}

export function RootNavigator({ restoredDraft }: RootNavigatorProps) {
  const { colors, isDark } = useTheme();
  const stackOptions = useStackOptions();
  const hasCompletedWelcome = useAppSelector(state => selectSettings(state).hasCompletedWelcome);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      initialState={restoredDraft ? createDraftState(restoredDraft) : undefined}
      linking={linking}
      theme={theme}
    >
      <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={stackOptions}>
        {hasCompletedWelcome ? (
          <>
            <Stack.Screen component={TabNavigator} name="Tabs" />
            <Stack.Screen component={DraftNavigator} name="Draft" />
            <Stack.Screen component={DayScreen} name="Day" />
            <Stack.Screen component={LabelFoodScreen} name="LabelFood" />
            <Stack.Screen component={GoalsScreen} name="Goals" />
            <Stack.Screen component={WeeklyReviewScreen} name="WeeklyReview" />
            <Stack.Screen component={CloseGapScreen} name="CloseGap" />
            <Stack.Screen component={ShareCardScreen} name="ShareCard" />
            <Stack.Screen component={ReportScreen} name="Report" />
            <Stack.Screen component={SourcesScreen} name="Sources" />
          </>
        ) : (
          <Stack.Screen component={WelcomeScreen} name="Welcome" />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
