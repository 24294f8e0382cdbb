import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DraftLeaveGuard } from '../components/Draft/DraftLeaveGuard';
import { FoodSearchScreen } from '../screens/FoodSearchScreen';
import { MealBuilderScreen } from '../screens/MealBuilderScreen';
import { SavedMealEditorScreen } from '../screens/SavedMealEditorScreen';
import type { DraftParams } from './route.type';
import { renderScreenBoundary } from './ScreenBoundary';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<DraftParams>();

/** The screens of one draft. The user moves freely between them, and is asked on leaving the last. */
export function DraftNavigator() {
  const stackOptions = useStackOptions();
  return (
    <>
      <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={stackOptions}>
        <Stack.Screen component={FoodSearchScreen} name="FoodSearch" />
        <Stack.Screen component={MealBuilderScreen} name="MealBuilder" />
        <Stack.Screen component={SavedMealEditorScreen} name="SavedMealEditor" />
      </Stack.Navigator>
      <DraftLeaveGuard />
    </>
  );
}
