import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it, vi } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function ask(query = "lat=50&lng=14.4") {
  const person = await registerPerson(server);
  return person.get(`/forecast?${query}`);
}

it("gives 0 °C as a value", async () => {
  server.replace({ forecast: { airTemperature: async () => 0 } });

  expect((await ask()).body).toEqual({ airC: 0 });
});

it.each([
  ["the entry's time in Prague", "&at=2027-01-08T17:30", "2027-01-08T16:30Z"],
  ["the present when no time is given", "", "2027-01-09T07:10Z"],
])("asks the service about the pin and %s", async (_name, at, instant) => {
  const airTemperature = vi.spyOn(
    server.dependencies.forecast,
    "airTemperature",
  );

  await ask(`lat=50&lng=14.4${at}`);

  expect(airTemperature).toHaveBeenCalledWith(
    { lat: 50, lng: 14.4 },
    new Date(instant),
  );
});

it("says so when no forecast is set up", async () => {
  server.replace({ forecast: undefined });

  expect(await ask()).toMatchObject({
    status: 422,
    body: { code: "noForecast" },
  });
});

it("says so when that hour has no value", async () => {
  server.replace({ forecast: { airTemperature: async () => undefined } });

  expect(await ask()).toMatchObject({
    status: 422,
    body: { code: "noForecastThen" },
  });
});

it("says so when the service fails", async () => {
  server.replace({
    forecast: { airTemperature: () => Promise.reject(new Error("No answer")) },
  });

  expect(await ask()).toMatchObject({
    status: 503,
    body: { code: "forecastFailed" },
  });
});

it("refuses a pin that is not on Earth", async () => {
  expect((await ask("lat=91&lng=14.4")).body.fields).toEqual({
    lat: "Zadejte hodnotu od −90 do 90.",
  });
});

it("allows one user 60 look-ups an hour", async () => {
  const person = await registerPerson(server);

  const replies = await Promise.all(
    Array.from({ length: 61 }, () => person.get("/forecast?lat=50&lng=14.4")),
  );

  expect(replies.filter((reply) => reply.status === 429)).toHaveLength(1);
});
