import amount from './amount.json';
import backup from './backup.json';
import common from './common.json';
import errors from './errors.json';
import gap from './gap.json';
import goals from './goals.json';
import insights from './insights.json';
import labelFood from './labelFood.json';
import meal from './meal.json';
import nutrients from './nutrients.json';
import paywall from './paywall.json';
import recovery from './recovery.json';
import report from './report.json';
import review from './review.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import share from './share.json';
import sources from './sources.json';
import today from './today.json';
import units from './units.json';
import week from './week.json';
import welcome from './welcome.json';
import widget from './widget.json';

export default {
  amount,
  backup,
  common,
  errors,
  gap,
  goals,
  insights,
  labelFood,
  meal,
  nutrients,
  paywall,
  recovery,
  report,
  review,
  saved,
  search,
  settings,
  share,
  sources,
  today,
  units,
  week,
  welcome,
  widget,
};
