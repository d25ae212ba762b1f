import { inspect } from "node:util";

import { expect, it } from "vitest";

import { HANG_UP, json, startLocalServer } from "../../test/localServer";
import { makeOpenMeteoForecast } from "../openMeteoAdapter";

const PIN = { lat: 50.06172, lng: 14.41839 };
const MORNING = new Date("2027-01-09T08:20:00+01:00");

function temperatures(...values) {
  const time = values.map(() => "2027-01-09T07:00");
  return json({ hourly: { time, temperature_2m: values } });
}

async function temperatureGiven(answer) {
  const { url } = await startLocalServer(() => answer);
  return makeOpenMeteoForecast(url).airTemperature(PIN, MORNING);
}

it("asks for the hour in UTC, at a point rounded to about a kilometre", async () => {
  const { url, requests } = await startLocalServer(() => temperatures(3.5));

  await makeOpenMeteoForecast(url).airTemperature(PIN, MORNING);

  expect(requests[0].query).toEqual({
    latitude: "50.06",
    longitude: "14.42",
    hourly: "temperature_2m",
    start_hour: "2027-01-09T07:00",
    end_hour: "2027-01-09T07:00",
  });
});

it("keeps the folder of the operator's address", async () => {
  const { url, requests } = await startLocalServer(() => temperatures(3.5));

  await makeOpenMeteoForecast(`${url}/pocasi/`).airTemperature(PIN, MORNING);

  expect(requests[0].path).toBe("/pocasi/v1/forecast");
});

it.each([3.5, 0, -12.4])("reads %d °C", async (airC) => {
  expect(await temperatureGiven(temperatures(airC))).toBe(airC);
});

it.each([
  ["a null", temperatures(null)],
  ["an empty list", temperatures()],
  [
    "an hour beyond the service's range",
    json(
      {
        error: true,
        reason:
          "Parameter 'start_hour' is out of allowed range from 2027-02-01 to 2027-05-20",
      },
      400,
    ),
  ],
])("has no value for %s", async (_name, answer) => {
  expect(await temperatureGiven(answer)).toBeUndefined();
});

it.each([
  ["a refusal", json({ error: true, reason: "No data at 50.06" }, 400)],
  ["plain text under a 200", { status: 200, body: "50.06 failed" }],
  ["more hours than it asked for", temperatures(1, 2)],
  ["a proxy's error page", { status: 502, body: "<h1>Bad Gateway</h1>" }],
  ["a broken connection", HANG_UP],
])("fails on %s without quoting the coordinates", async (_name, answer) => {
  const error = await temperatureGiven(answer).catch((failure) => failure);

  expect(error.message).toMatch(/^The forecast service /);
  expect(inspect(error)).not.toContain("50.06");
});
