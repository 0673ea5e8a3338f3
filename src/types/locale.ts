export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface Locale extends NumberSeparators {
  /** BCP 47 tag, such as `de-DE`. */
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in dayjs. */
  firstWeekday: number;
}
