import { makeClient } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import { screen, waitFor } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

/** Today's session is running, and next Saturday's is the season's last. */
async function openCalendar(answers = {}) {
  const { member } = await createClub(server, { seasonEnd: "2027-01-16" });
  const phone = await openApp(server, member, answers);
  await press(/^Otužilci Braník/);
  await press("Kalendář");
  return phone;
}

it("hands the .ics file to the share sheet", async () => {
  const phone = await openCalendar();

  await press(/^Sdílet soubor/);

  await waitFor(() =>
    expect(phone.records.sharedFiles).toMatchObject([
      {
        name: "terminy.ics",
        mimeType: "text/calendar",
        text: expect.stringContaining("DTSTART:20270116T070000Z"),
      },
    ]),
  );
});

it("writes the coming sessions to the phone's calendar", async () => {
  const phone = await openCalendar();

  await press(/^Zapsat do telefonu/);

  await screen.findByText("Termíny jsou v kalendáři.");
  expect(phone.records.calendarEvents).toEqual([
    {
      title: "Otužilci Braník",
      startsAt: "2027-01-16T08:00:00+01:00",
      endsAt: "2027-01-16T09:00:00+01:00",
      location: "Branická pláž",
    },
  ]);
});

it("leads to the settings when access to the calendar is denied", async () => {
  const phone = await openCalendar({ calendar: "denied" });

  await press(/^Zapsat do telefonu/);
  await press("Otevřít nastavení");

  expect(phone.records.settingsOpened).toBe(1);
});

it("says so when the phone has no calendar", async () => {
  await openCalendar({ calendar: "noCalendar" });

  await press(/^Zapsat do telefonu/);

  expect(
    await screen.findByText(/^V telefonu není kalendář/),
  ).toBeOnTheScreen();
});

it("opens a new subscription in the calendar app", async () => {
  const phone = await openCalendar();

  await press("Odebírat kalendář");

  await waitFor(() =>
    expect(phone.records.openedUrls).toEqual([
      expect.stringMatching(/^webcal:.+\/calendar\.ics$/),
    ]),
  );
});

it("offers to send the address when no app opens a subscription", async () => {
  const phone = await openCalendar();
  phone.device.links.open = () =>
    Promise.reject(new Error("No Activity found"));

  await press("Odebírat kalendář");
  await press("Poslat si adresu");

  expect(phone.records.sharedTexts).toEqual([
    expect.stringMatching(/^https?:.+\/calendar\.ics$/),
  ]);
});

it("shares an address that serves the calendar", async () => {
  const phone = await openCalendar();
  await press("Odebírat kalendář");

  await press("Zkopírovat nebo poslat adresu");

  const path = phone.records.sharedTexts[0].replace(server.url, "");
  expect((await makeClient(server).get(path)).text).toContain(
    "SUMMARY:Otužilci Braník",
  );
});

it("offers a new subscription after one is cancelled", async () => {
  await openCalendar();
  await press("Odebírat kalendář");

  await press("Zrušit odběr");

  expect(await screen.findByText("Odebírat kalendář")).toBeOnTheScreen();
});
