export interface WidgetRing {
  /** The nutrient's name, such as `Protein`. */
  label: string;
  /** The text in the ring's center, such as `61` or `≥ 61`. */
  figure: string;
  /** The text under `figure`, such as `of 84 g`. */
  caption: string;
  /** The filled fraction of the ring, from 0 to 1. It is 1 only when the goal is met. */
  progress: number;
}

/** Everything that a widget draws, localized, so that native code formats nothing. */
export interface WidgetContent {
  title: string;
  proteinRing: WidgetRing;
  fiberRing: WidgetRing;
  /** The prompt to set goals. `null` once goals exist. */
  noGoalsText: string | null;
  /** The description of the whole widget for screen readers. */
  accessibilityLabel: string;
}

export interface WidgetSnapshot {
  /** The local calendar day that the totals belong to, as `yyyy-MM-dd`. */
  date: string;
  protein: number | null;
  fiber: number | null;
  goals: { protein: number; fiber: number } | null;
  /** Shown while the local day is `date`. */
  content: WidgetContent;
  /** Shown on any other day: zero progress against the same goals. */
  zeroContent: WidgetContent;
}
