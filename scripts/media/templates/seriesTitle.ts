export const SERIES_TITLE = "Buchfink Deutsch";
