/** A calendar date as `YYYY-MM-DD`. It is never a `Date`, so no time zone can move it. */
export type IsoDate = string;

/** A calendar month as `YYYY-MM`. */
export type MonthId = string;

/** A UTC instant as `YYYY-MM-DDTHH:mm:ss.sssZ`. The fixed width makes string order equal time order. */
export type Timestamp = string;

export function getMonthId(date: IsoDate): MonthId {
  return date.slice(0, 'YYYY-MM'.length);
}
