import { makeTestDevice } from "@lednacek/dev/device/testDevice";
import { createActivity } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { launchApp, openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function openDiscover() {
  const owner = await registerPerson(server);
  await createActivity(owner);
  await createActivity(owner, {
    name: "Běžci Brno",
    kind: "other",
    lat: 49.2,
    lng: 16.6,
  });
  await openApp(server, await registerPerson(server));
  await press("Objevit aktivity");
  await screen.findByText("Běžci Brno");
}

function panToBrno() {
  const brno = { north: 49.3, south: 49.1, east: 16.7, west: 16.4 };
  fireEvent(screen.getByLabelText("Mapa aktivit"), "regionChange", brno);
}

it("finds a name typed without accents", async () => {
  await openDiscover();

  await fill("Hledat aktivitu", "otuzilci");

  await waitFor(() =>
    expect(screen.queryByText("Běžci Brno")).not.toBeOnTheScreen(),
  );
  expect(screen.getByText("Otužilci Braník")).toBeOnTheScreen();
});

it("filters by type", async () => {
  await openDiscover();

  await press("Ostatní");

  await waitFor(() =>
    expect(screen.queryByText("Otužilci Braník")).not.toBeOnTheScreen(),
  );
  expect(screen.getByText("Běžci Brno")).toBeOnTheScreen();
});

it("opens on cold-water activities when the locked diary leads here", async () => {
  await openApp(server, await registerPerson(server));
  await press(/^Deník/);

  await press("Najít otužování");

  expect(await screen.findByRole("radio", { name: "Otužování" })).toBeChecked();
});

it("offers to create an activity when none is found", async () => {
  await openDiscover();

  await fill("Hledat aktivitu", "sauna");

  expect(
    await screen.findByRole("button", { name: "Vytvořit aktivitu" }),
  ).toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  const owner = await registerPerson(server);
  await Promise.all(Array.from({ length: 30 }, () => createActivity(owner)));
  await openDiscover();
  const list = () => screen.UNSAFE_getAllByType(FlashList).at(-1);

  fireEvent(list(), "endReached");

  await waitFor(() => expect(list().props.data).toHaveLength(32));
});

it("pins only the activities in the map's visible region", async () => {
  await openDiscover();
  await press("Mapa");
  await screen.findByText(/^2 aktivity/);

  panToBrno();

  await screen.findByText(/^1 aktivita/);
  expect(screen.getByRole("button", { name: "Běžci Brno" })).toBeOnTheScreen();
});

it("returns to the user's district after the map was moved away", async () => {
  await openDiscover();
  await press("Mapa");
  await press("Moje poloha");
  panToBrno();
  await waitFor(() => {
    expect(screen.getByLabelText("Běžci Brno")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Otužilci Braník")).not.toBeOnTheScreen();
  });

  await press("Moje poloha");

  expect(await screen.findByLabelText("Otužilci Braník")).toBeOnTheScreen();
});

it("offers only the list in a build without a map", async () => {
  const owner = await registerPerson(server);
  await createActivity(owner);
  const { token } = await registerPerson(server);
  const phone = makeTestDevice({ storedToken: token });
  phone.device.MapView = null;
  await launchApp(server, phone);

  await press("Objevit aktivity");

  await screen.findByText("Otužilci Braník");
  expect(screen.queryByText("Mapa")).not.toBeOnTheScreen();
});

it("opens an activity from its pin", async () => {
  await openDiscover();
  await press("Mapa");

  await press("Běžci Brno");
  await press(/Jiná aktivita · 1 člen/);

  expect(
    await screen.findByRole("heading", { name: "Běžci Brno" }),
  ).toBeOnTheScreen();
});

it("lists the groups whose pins cover each other on a map of the country", async () => {
  await createActivity(await registerPerson(server), {
    name: "Mroži",
    lat: 50.05,
  });
  await openDiscover();
  await press("Mapa");

  await press("Otužilci Braník");

  expect(screen.getByText("Mroži")).toBeOnTheScreen();
});
