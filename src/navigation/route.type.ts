import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateKey, DateRange } from '../types/date.type';
import type { LabelFood } from '../types/labelFood.type';
import type { Meal } from '../types/meal.type';
import type { SavedMealField } from '../types/savedMeal.type';

export type TabParams = {
  /** Without `date`, the screen follows the clock. */
  Today: { date?: DateKey } | undefined;
  Week: undefined;
  Saved: undefined;
  Settings: undefined;
};

/** The screens that edit the open draft. */
export type DraftParams = {
  FoodSearch: undefined;
  MealBuilder: undefined;
  /** `invalidField` is the field that prevented the last Save. */
  SavedMealEditor: { invalidField: SavedMealField } | undefined;
};

export type DraftScreenName = keyof DraftParams;

export type RootParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Draft: NavigatorScreenParams<DraftParams> | undefined;
  Day: { date: DateKey };
  LabelFood: { labelFood?: LabelFood; initialName?: string; addsToDraft?: boolean };
  Goals: undefined;
  WeeklyReview: { week: DateRange };
  CloseGap: undefined;
  ShareCard:
    | { kind: 'meal'; meal: Meal }
    | { kind: 'day'; date: DateKey }
    | { kind: 'week'; week: DateRange };
  Report: { range?: DateRange };
  Sources: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;

export type DraftScreenProps<Name extends DraftScreenName> = CompositeScreenProps<
  NativeStackScreenProps<DraftParams, Name>,
  RootScreenProps<'Draft'>
>;

declare global {
  // React Navigation reads this interface to type `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
