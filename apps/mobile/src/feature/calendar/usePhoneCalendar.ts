import type { ActivityCalendar } from "@lednacek/types/calendar";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { CalendarEvent } from "../../device/Device";
import { useDevice } from "../../device/DeviceContext";

function eventsOf({
  activityName,
  sessions,
}: ActivityCalendar): CalendarEvent[] {
  return sessions.map(({ startsAt, endsAt, placeName }) => ({
    title: activityName,
    startsAt,
    endsAt,
    location: placeName,
  }));
}

export function usePhoneCalendar(calendar: ActivityCalendar) {
  const { t } = useTranslation("calendar");
  const device = useDevice();
  const addEvents = useMutation({
    mutationFn: () => device.calendar.addEvents(eventsOf(calendar)),
  });

  async function write(): Promise<void> {
    const isConfirmed = await device.dialogs.confirm({
      title: t("phone.question", { count: calendar.sessions.length }),
      message: t("phone.warning"),
      confirmLabel: t("phone.confirm"),
    });
    if (isConfirmed) addEvents.mutate();
  }

  return {
    write,
    canWrite:
      calendar.sessions.length > 0 &&
      !addEvents.isPending &&
      addEvents.data !== "added",
    isWriting: addEvents.isPending,
    outcome: addEvents.isError ? ("failed" as const) : addEvents.data,
  };
}
