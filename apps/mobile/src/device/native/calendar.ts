import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

import type { Device } from "../Device";

export const calendar: Device["calendar"] = {
  async addEvents(events) {
    const writeOnly = true;
    const { granted } = await Calendar.requestCalendarPermissions(writeOnly);
    if (!granted) return "denied";

    const target =
      Platform.OS === "ios" ? iosCalendar() : await androidCalendar();
    if (!target) return "noCalendar";

    for (const { startsAt, endsAt, ...texts } of events) {
      await target.createEvent({
        ...texts,
        startDate: new Date(startsAt),
        endDate: new Date(endsAt),
        timeZone: "Europe/Prague",
      });
    }
    return "added";
  },
};

function iosCalendar(): Calendar.ExpoCalendar | undefined {
  try {
    return Calendar.getDefaultCalendarSync();
  } catch {
    // The library throws when the phone has no default calendar.
    return undefined;
  }
}

async function androidCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  const usable = calendars.filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  return usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
}
