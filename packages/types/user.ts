import type { CalendarDate } from "@lednacek/domain/calendarDate";
import type { UserStatus } from "@lednacek/domain/vocabulary";

/** What only the user themselves may see. */
export type User = {
  id: string;
  email: string;
  displayName: string;
  birthDate: CalendarDate;
  status: UserStatus;
  guardianContact: string | null;
};
