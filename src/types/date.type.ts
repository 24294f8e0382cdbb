/** A local calendar day as `yyyy-MM-dd`. It has no time zone and sorts as text. */
export type DateKey = string;

/** Both ends are included. */
export interface DateRange {
  start: DateKey;
  end: DateKey;
}

/** ISO 8601 instants in UTC. */
export interface Timestamps {
  createdAt: string;
  updatedAt: string;
}
