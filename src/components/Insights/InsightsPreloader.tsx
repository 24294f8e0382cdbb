import { useInsights } from '../../hooks/useInsights';

/** Caches a range before it is chosen. As a component, its queries do not re-render its parent. */
export function InsightsPreloader({ dayCount }: { dayCount: number }) {
  useInsights(dayCount);
  return null;
}
