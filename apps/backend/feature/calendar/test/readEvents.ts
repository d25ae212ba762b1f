import ICAL from "ical.js";

/** Reads a calendar with a parser that shares no code with its writer. */
export function readEvents(reply: { text: string }) {
  const calendar = new ICAL.Component(ICAL.parse(reply.text));
  return calendar.getAllSubcomponents("vevent").map((component) => {
    const event = new ICAL.Event(component);
    return {
      uid: event.uid,
      summary: event.summary,
      location: event.location,
      start: event.startDate.toString(),
      end: event.endDate.toString(),
      status: component.getFirstPropertyValue("status"),
    };
  });
}
