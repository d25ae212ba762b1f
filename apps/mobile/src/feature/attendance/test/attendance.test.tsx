import {
  cancelSession,
  recordPresence,
  startSeason,
} from "@lednacek/dev/testing/attendance";
import { createClub } from "@lednacek/dev/testing/clubs";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";
import { PinnedCell } from "../PinnedCell";

const server = serverForScreens();

/** In November Jana checks in, is recorded, has a session cancelled and misses one. It is 5 December. */
async function clubWithHistory() {
  const club = await startSeason(server);
  await club.attend([1, 5], club.member);
  await recordPresence(club.owner, club.sessionIn(2), club.member);
  await cancelSession(club.owner, club.sessionIn(3), "Vysoký průtok");
  return club;
}

async function openFromActivity(person, link) {
  const phone = await openApp(server, person);
  await press(/Otužilci Braník/);
  await press(link);
  return phone;
}

it("shows the season's grid with each member's count", async () => {
  const { owner } = await clubWithHistory();

  await openFromActivity(owner, "Docházka");

  expect(
    await screen.findByLabelText("Jana Nováková: účast 3 ze 4"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("7. 11. potvrzeno")).toBeOnTheScreen();
  expect(screen.getByLabelText("14. 11. zapsáno správcem")).toBeOnTheScreen();
});

it("steps back to an earlier month", async () => {
  const { owner } = await clubWithHistory();
  await openFromActivity(owner, "Docházka");

  await press("Měsíc");
  await press("Předchozí měsíc");

  expect(
    await screen.findByLabelText("Jana Nováková: účast 2 ze 3"),
  ).toBeOnTheScreen();
});

it("opens on the season's last month once the season is over", async () => {
  const { owner } = await startSeason(server);
  await server.setClock("2027-06-01T12:00:00+02:00");
  await openFromActivity(owner, "Docházka");
  await screen.findByText("21 termínů");

  await press("Měsíc");

  expect(await screen.findByText("Březen 2027")).toBeOnTheScreen();
});

it("hands the chosen range to the share sheet as CSV", async () => {
  const { owner } = await clubWithHistory();
  const phone = await openFromActivity(owner, "Docházka");
  await press("Vlastní");
  phone.answers.dates.push("2026-11-28");
  await press("Od");
  await screen.findByLabelText("Jana Nováková: účast 1 ze 2");

  await press("Exportovat do CSV");

  await waitFor(() =>
    expect(phone.records.sharedFiles).toMatchObject([
      {
        name: "dochazka-2026-11-28-2026-12-05.csv",
        text: expect.stringContaining("Jana Nováková,trvá,1,0,2,0,1"),
      },
    ]),
  );
});

it("opens a session from its date in the grid", async () => {
  const { owner } = await clubWithHistory();
  await openFromActivity(owner, "Docházka");

  await press("sobota 14. 11. 8:00");

  expect(
    await screen.findByText("Zapsáno správcem: Věra Horáková"),
  ).toBeOnTheScreen();
});

it("tells two sessions of one day apart by their times", async () => {
  const { owner } = await createClub(server, {
    rules: [
      { weekday: 6, startTime: "08:00", durationMin: 30 },
      { weekday: 6, startTime: "08:30", durationMin: 30 },
    ],
  });

  await openFromActivity(owner, "Docházka");

  expect(await screen.findByLabelText("sobota 9. 1. 8:30")).toHaveTextContent(
    "So 9. 1. 8:30",
  );
});

it("shows a member their own history", async () => {
  const { member } = await clubWithHistory();

  await openFromActivity(member, "Moje docházka");

  expect(await screen.findByText("3 ze 4 termínů")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /28\. 11\./ })).toHaveTextContent(
    /Bez účasti/,
  );
  expect(screen.getByRole("button", { name: /21\. 11\./ })).toHaveTextContent(
    /Zrušeno: Vysoký průtok/,
  );
});

describe("with 500 members and 150 sessions", () => {
  async function openLargeGrid() {
    const { owner, activity } = await createClub(server);
    await server.growClub(activity.id);
    await openApp(server, owner);
    await press(/Otužilci Braník/);
    await screen.findByText("Docházka");
    await server.takeRequests();
    await press("Docházka");
    return screen.findAllByLabelText(/: účast \d+ ze? \d+$/);
  }

  it("opens with one request, and mounts only the rows and columns in view", async () => {
    const rows = await openLargeGrid();

    expect(rows.length).toBeLessThan(40);
    expect(screen.getAllByLabelText(/ \d+:00$/).length).toBeLessThan(30);
    expect(await server.takeRequests()).toEqual([
      "GET /activities/:activityId/attendance",
    ]);
  });

  it("has the names in view at its end before any scrolling is reported", async () => {
    await openLargeGrid();
    const sideways = screen.UNSAFE_getAllByProps({ horizontal: true }).at(-1);

    fireEvent(sideways, "layout", { nativeEvent: { layout: { width: 340 } } });

    const name = screen
      .UNSAFE_getAllByType(PinnedCell)
      .at(-1)
      .findByType("View");
    // Names of 185 and, with today's, 151 sessions of 48, less the 340 in view.
    expect(name).toHaveStyle({ transform: [{ translateX: 7093 }] });
  });

  it("mounts the first sessions once the grid is scrolled back to them", async () => {
    await openLargeGrid();
    expect(screen.queryByLabelText("neděle 1. 11. 6:00")).toBeNull();

    fireEvent.scroll(screen.getByText("502 členů"), {
      nativeEvent: { contentOffset: { x: 0, y: 0 } },
    });

    expect(
      await screen.findByLabelText("neděle 1. 11. 6:00"),
    ).toBeOnTheScreen();
  });
});
