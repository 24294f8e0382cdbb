export interface WidgetSnapshot {
  /** The local calendar day that the totals belong to, as `yyyy-MM-dd`. */
  date: string;
  protein: number | null;
  fiber: number | null;
  goals: { protein: number; fiber: number } | null;
}
