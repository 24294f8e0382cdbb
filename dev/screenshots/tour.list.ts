import { tourEmptyDiary } from './tours/empty.tour';
import { tourFailures } from './tours/failure.tour';
import { tourFolders } from './tours/folder.tour';
import { tourLogging } from './tours/logging.tour';
import { tourPaywall } from './tours/paywall.tour';
import { tourSavedMeals } from './tours/saved.tour';
import { tourSettings } from './tours/settings.tour';
import { tourToday } from './tours/today.tour';
import { tourWeek } from './tours/week.tour';
import { tourWelcome } from './tours/welcome.tour';

/** Every screen, sheet, dialog and empty state, by area. Each tour starts with a new install. */
export const TOURS = {
  welcome: tourWelcome,
  empty: tourEmptyDiary,
  today: tourToday,
  logging: tourLogging,
  saved: tourSavedMeals,
  folders: tourFolders,
  week: tourWeek,
  paywall: tourPaywall,
  settings: tourSettings,
  failures: tourFailures,
};
