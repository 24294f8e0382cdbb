import { TREND_DAY_COUNTS } from '../../constants/insights.constant';
import { useInsights } from '../../hooks/useInsights';

/** Caches what Insights opens with. As a component, its queries do not re-render its parent. */
export function InsightsPreloader() {
  useInsights(TREND_DAY_COUNTS[0]);
  return null;
}
