import * as Calendar from "expo-calendar";

import { calendar } from "../calendar";
import { runningOn } from "./runningOn";

jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  requestCalendarPermissions: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  getCalendars: jest.fn(),
}));

const swim = {
  title: "Otužilci Braník",
  location: "Branická pláž",
  startsAt: "2027-01-09T08:00:00+01:00",
  endsAt: "2027-01-09T09:00:00+01:00",
};

function phoneCalendar(traits) {
  return {
    allowsModifications: true,
    isVisible: true,
    createEvent: jest.fn(),
    ...traits,
  };
}

beforeEach(() => {
  Calendar.requestCalendarPermissions.mockImplementation(async (writeOnly) => ({
    granted: writeOnly,
  }));
});

it("writes a session's instants to an iPhone's default calendar", async () => {
  runningOn("ios");
  const target = phoneCalendar();
  Calendar.getDefaultCalendarSync.mockReturnValue(target);

  await calendar.addEvents([swim]);

  expect(target.createEvent).toHaveBeenCalledWith({
    title: "Otužilci Braník",
    location: "Branická pláž",
    startDate: new Date("2027-01-09T07:00Z"),
    endDate: new Date("2027-01-09T08:00Z"),
    timeZone: "Europe/Prague",
  });
});

it("prefers the primary calendar on Android", async () => {
  runningOn("android");
  const primary = phoneCalendar({ isPrimary: true });
  Calendar.getCalendars.mockResolvedValue([phoneCalendar(), primary]);

  await calendar.addEvents([swim]);

  expect(primary.createEvent).toHaveBeenCalledTimes(1);
});

it("finds no calendar among read-only and hidden ones", async () => {
  runningOn("android");
  Calendar.getCalendars.mockResolvedValue([
    phoneCalendar({ allowsModifications: false }),
    phoneCalendar({ isVisible: false }),
  ]);

  expect(await calendar.addEvents([swim])).toBe("noCalendar");
});

it("reports a refused permission", async () => {
  Calendar.requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await calendar.addEvents([swim])).toBe("denied");
});
