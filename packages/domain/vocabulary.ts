export const AUTH_PROVIDERS = ["email", "google"] as const;

export const USER_STATUSES = ["active", "pendingGuardian", "blocked"] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const ACTIVITY_KINDS = ["coldWater", "other"] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const VISIBILITIES = ["public", "approval"] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const ROLES = ["owner", "admin", "member"] as const;
export type Role = (typeof ROLES)[number];

export const MEMBERSHIP_STATES = [
  "pending",
  "active",
  "rejected",
  "left",
  "removed",
] as const;
export type MembershipState = (typeof MEMBERSHIP_STATES)[number];

export const ATTENDANCE_SOURCES = ["checkIn", "administrator"] as const;
export type AttendanceSource = (typeof ATTENDANCE_SOURCES)[number];

export const ENTRY_TYPES = ["outdoorSwim", "bath", "shower"] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const ENTRY_SOURCES = ["manual", "attendance"] as const;

export const PUSH_PLATFORMS = ["ios", "android"] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const REPORT_SUBJECTS = ["activity", "notice", "member"] as const;

export const REPORT_REASONS = [
  "offensive",
  "dangerous",
  "spam",
  "other",
] as const;
