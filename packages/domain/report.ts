export const REPORT_SUBJECTS = ["activity", "notice", "member"] as const;

export const REPORT_REASONS = [
  "offensive",
  "dangerous",
  "spam",
  "other",
] as const;
