export const storageKeys = {
  schemaVersion: "schemaVersion",
  settings: "settings",
  favourites: "favourites",
  quizResults: "quizResults",
  downloadRequests: "downloadRequests",
  manifest: "manifest",
} as const;

export const storageKeyPrefixes = {
  /** Followed by the volume's id. */
  volume: "volume:",
  /** Followed by the month, as YYYY-MM. Android cannot read a value above about 2 MB. */
  gameResults: "gameResults:",
  /** Followed by the key of a corrupt value and the time of the copy. */
  backup: "backup:",
} as const;
