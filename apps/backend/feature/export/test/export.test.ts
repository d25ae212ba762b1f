import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { expect, it, onTestFinished } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { addManyEntries } from "./addManyEntries";

const server = serverForTests();

const HEADER =
  "\ufeffDatum a čas,Druh,Místo,Voda (°C),Vzduch (°C),Čas ve vodě (s),Vzdálenost (m),Pocit před (1–5),Pocit po (1–5),Původ zápisu,Zdroj teploty vzduchu,Poznámka\r\n";

const recordsOf = ({ text }: { text: string }) =>
  text.split("\r\n").slice(1, -1);

async function exportOne(format: string, fields: object) {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, fields);
  return diarist.get(`/export?format=${format}`);
}

it("writes CSV with a byte-order mark, ISO times and dot decimals", async () => {
  const { text } = await exportOne("csv", {
    placeName: "Branická pláž",
    waterC: 4.5,
    airC: -5.5,
    durationSec: 200,
    distanceM: 0,
    feelBefore: 2,
    feelAfter: 5,
    note: "První led",
  });

  expect(text).toBe(
    `${HEADER}2027-01-08T09:00:00+01:00,Plavání venku,Branická pláž,4.5,-5.5,200,0,2,5,Vlastní,,První led\r\n`,
  );
});

it("writes TSV with tabs", async () => {
  const reply = await exportOne("tsv", {
    at: "2026-07-01T07:00",
    waterC: 14.5,
  });

  expect(recordsOf(reply)).toEqual([
    "2026-07-01T07:00:00+02:00\tPlavání venku\t\t14.5\t\t\t\t\t\tVlastní\t\t",
  ]);
});

it("keeps a two-line note in one record", async () => {
  const reply = await exportOne("csv", { note: 'Led,\npotom "čaj"' });

  expect(recordsOf(reply)).toEqual([
    expect.stringContaining(',"Led,\npotom ""čaj"""'),
  ]);
});

it("lets no note become a formula in CSV", async () => {
  const { text } = await exportOne("csv", { note: "=1+1" });

  expect(text).toContain(",'=1+1\r\n");
});

it("credits the forecast for an air temperature that came from it", async () => {
  const { text } = await exportOne("csv", { airC: 2, airFromForecast: true });

  expect(text).toContain(",Open-Meteo.com,");
});

it("writes JSON with the entries as the API gives them", async () => {
  const diarist = await registerDiarist(server);
  const entry = await addEntry(diarist, { waterC: 0, note: "=1+1" });

  const { body } = await diarist.get("/export?format=json");

  expect(body).toEqual({ entries: [entry] });
});

it("exports the range's Prague dates, oldest first", async () => {
  const diarist = await registerDiarist(server);
  for (const at of [
    "2027-01-01T00:00",
    "2026-12-31T23:59",
    "2026-12-01T00:00",
    "2026-11-30T23:59",
  ])
    await addEntry(diarist, { at });

  const { body } = await diarist.get(
    "/export?format=json&from=2026-12-01&to=2026-12-31",
  );

  expect(body.entries).toMatchObject([
    { at: "2026-12-01T00:00:00+01:00" },
    { at: "2026-12-31T23:59:00+01:00" },
  ]);
});

it("exports nobody else's entries", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(await registerDiarist(server));

  const { text } = await diarist.get("/export?format=csv");

  expect(text).toBe(HEADER);
});

it("exports each entry of a long diary once, even when they share one time", async () => {
  const diarist = await registerDiarist(server);
  await addManyEntries(server, diarist, 600);

  const { body } = await diarist.get("/export?format=json");

  const distances = body.entries.map((entry) => entry.distanceM);
  expect(distances.sort((first, second) => first - second)).toEqual([
    ...Array(600).keys(),
  ]);
});

it("logs the fault that breaks a download off", async () => {
  const diarist = await registerDiarist(server);
  const { database } = server.dependencies;
  await database.execute("alter table diary_entries rename to broken");
  onTestFinished(() =>
    database.execute("alter table broken rename to diary_entries"),
  );

  await expect(diarist.get("/export?format=csv")).rejects.toThrow("broken off");

  expect(server.logLines.join()).toContain("export failed");
});

it("names the file after its range, however the format is spelled", async () => {
  const diarist = await registerDiarist(server);

  const { headers } = await diarist.get(
    "/export?format=CSV&from=2026-10-01&to=2027-04-30",
  );

  expect(headers).toMatchObject({
    "content-type": "text/csv; charset=utf-8",
    "content-disposition":
      'attachment; filename="lednacek-denik-od-2026-10-01-do-2027-04-30.csv"',
  });
});

it("counts the entries that an export would hold", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { at: "2026-12-31T09:00" });
  await addEntry(diarist, { at: "2027-01-01T09:00", type: "shower" });

  const { body } = await diarist.get("/export/count?from=2027-01-01");

  expect(body).toEqual({ count: 1 });
});

it.each([
  ["format=pdf", { format: "Zvolte formát XLS, CSV, TSV nebo JSON." }],
  [
    "format=csv&from=2027-01-02&to=2027-01-01",
    { to: "Konec nemůže být před začátkem." },
  ],
])("refuses %s", async (query, fields) => {
  const diarist = await registerDiarist(server);

  const reply = await diarist.get(`/export?${query}`);

  expect(reply).toMatchObject({ status: 422, body: { fields } });
});

it("refuses the sixty-first export in an hour", async () => {
  const diarist = await registerDiarist(server);
  for (let made = 0; made < 60; made += 1)
    await diarist.get("/export?format=csv");

  const reply = await diarist.get("/export?format=csv");

  expect(reply.status).toBe(429);
});
