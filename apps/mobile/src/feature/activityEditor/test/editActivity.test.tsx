import { createClub } from "@lednacek/dev/testing/clubs";
import { screen } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { openActivity } from "../../activity/test/openActivity";

const server = serverForScreens();

async function openEditor(answers = {}) {
  const { owner } = await createClub(server);
  const phone = await openActivity(server, owner, answers);
  await press("Upravit aktivitu");
  return phone;
}

it("moves the coming sessions to a new hour, but not the one that is running", async () => {
  await openEditor({ times: ["09:30"] });

  await press("Začátek");
  await press("Uložit");

  expect(await screen.findByText("Sobota 16. 1. v 9:30")).toBeOnTheScreen();
  expect(screen.getByText("Dnes 8:00")).toBeOnTheScreen();
});

it("keeps a change that another phone saved before the editor opened", async () => {
  const { owner, activity } = await createClub(server);
  await openActivity(server, owner);
  const path = `/activities/${activity.id}`;
  await owner.put(path, { ...activity, name: "Mroži" });
  await press("Upravit aktivitu");

  await press("Uložit");

  await screen.findByText("Změny jsou uložené.");
  expect((await owner.get(path)).body.name).toBe("Mroži");
});

it("lets the owner take the activity out of Discover", async () => {
  await openEditor();

  await press("Zobrazit ve vyhledávání");
  await press("Uložit");

  expect(
    await screen.findByText("Jen na pozvánku · 2 členové"),
  ).toBeOnTheScreen();
});

it("archives the activity after asking", async () => {
  const phone = await openEditor();

  await press("Archivovat aktivitu");

  expect(await screen.findByText("Aktivita je v archivu")).toBeOnTheScreen();
  expect(phone.records.confirmations).toMatchObject([
    { title: "Archivovat aktivitu?" },
  ]);
});

it("brings the sessions back with a restored activity", async () => {
  await openEditor();
  await press("Archivovat aktivitu");

  await press("Obnovit aktivitu");

  expect(await screen.findByText("Sobota 16. 1. v 8:00")).toBeOnTheScreen();
});

describe("a new season", () => {
  async function openInLastWeek(answers = {}) {
    const { owner } = await createClub(server);
    await server.setClock("2027-03-25T12:00:00+01:00");
    await openActivity(server, owner, answers);
    await press(/Připravit novou sezonu/);
  }

  it("is not urged in the middle of a season", async () => {
    const { owner } = await createClub(server);

    await openActivity(server, owner);

    expect(screen.queryByText("Připravit novou sezonu")).toBeNull();
  });

  it("takes the last one's dates a year on, and its schedule", async () => {
    await openInLastWeek();

    await press("Založit sezonu");

    expect(
      await screen.findByText("Příští sezona 1. 11. 2027 – 31. 3. 2028"),
    ).toBeOnTheScreen();
    expect(screen.getByText("Sobota 6. 11. v 8:00")).toBeOnTheScreen();
  });

  it("shows at its start date that it overlaps the running one", async () => {
    await openInLastWeek({ dates: ["2027-03-28"] });

    await press("Začátek sezony");
    await press("Založit sezonu");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "Předchozí sezona končí 31. 3. 2027. Začněte až po ní.",
    );
  });

  it("can be corrected before it begins", async () => {
    await openInLastWeek({ dates: ["2027-10-01"] });
    await press("Založit sezonu");

    await press("Příští sezona");
    await press("Začátek sezony");
    await press("Uložit");

    expect(
      await screen.findByText("Příští sezona 1. 10. 2027 – 31. 3. 2028"),
    ).toBeOnTheScreen();
  });
});
