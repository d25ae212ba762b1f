import fc from "fast-check";
import { expect, it } from "vitest";

import { furnishedServer } from "./everyRoute/furnishedServer";
import {
  fieldsOf,
  IMPOSSIBLE_DATES,
  ODD_VALUES,
  spoil,
} from "./everyRoute/spoil";

const server = furnishedServer();

const CZECH_MESSAGE = /("message":"|<h1>)(Zadejte|[^"<]*[áčďéěíňóřšťúůýž])/i;
// These are only hashed, compared or reduced to their digits, so any text will do.
const NEVER_STORED = ["password", "invitation", "code"];

const validCalls = () => server.routes.map(server.validCall);
const callsWithJson = () => validCalls().filter(({ input }) => input.json);
const allFields = () =>
  validCalls().flatMap((call) =>
    fieldsOf(call).map((field) => ({ call, ...field })),
  );

/** Gives "accepted", "refused" for a 4xx in Czech, or else the whole reply. */
async function outcomeOf(call) {
  const { status, text } = await server.make(call);
  // A change could keep later calls from reaching their handlers.
  if (status < 300 && !call.route.startsWith("GET")) await server.restore();
  if (status < 300) return "accepted";
  const isRefused = status < 500 && CZECH_MESSAGE.test(text);
  return isRefused ? "refused" : `${status} ${text}`;
}

async function expectRefused(call, path, value) {
  const outcome = await outcomeOf(spoil(call, path, value));
  expect.soft(outcome, `${call.route} at ${path.join(".")}`).toBe("refused");
}

it("accepts a valid call to every route", async () => {
  for (const call of validCalls())
    expect
      .soft(await outcomeOf(call), `${call.route} in validCalls.ts`)
      .toBe("accepted");
});

it("refuses a value of the wrong type in any field of a body", async () => {
  const fields = allFields().filter(({ path }) => path[0] === "json");

  for (const { call, path, value } of fields)
    await expectRefused(call, path, [[value]]);
});

it("refuses a NUL byte in any text of a path, query or body", async () => {
  const texts = allFields().filter(
    ({ path, value }) =>
      typeof value === "string" && !NEVER_STORED.includes(path.at(-1)),
  );

  for (const { call, path, value } of texts)
    await expectRefused(call, path, `${value}\0`);
});

it.each(IMPOSSIBLE_DATES)("refuses %s for any date", async (impossible) => {
  const dates = allFields().filter(({ value }) => /^\d{4}-\d\d-/.test(value));

  for (const { call, path } of dates)
    await expectRefused(call, path, impossible);
});

it.each([
  ["empty", ""],
  ["cut short", '{"name": "Otuž'],
  ["not an object", "null"],
  ["nested 15,000 deep", "[".repeat(15_000) + "]".repeat(15_000)],
])("refuses a body that is %s", async (_flaw, text) => {
  for (const call of callsWithJson()) await expectRefused(call, ["text"], text);
});

it("refuses a value nested 15,000 deep in any field of a body", async () => {
  const nested = "[".repeat(15_000) + "]".repeat(15_000);
  const fields = allFields().filter(({ path }) => path[0] === "json");

  for (const { call, path } of fields) {
    const marked = JSON.stringify(spoil(call, path, "HERE").input.json);
    await expectRefused(call, ["text"], marked.replace('"HERE"', nested));
  }
});

it("refuses a body of 8 MB on any route that writes", async () => {
  const huge = JSON.stringify({ note: "x".repeat(8_000_000) });
  const writes = validCalls().filter(({ route }) => !route.startsWith("GET"));

  for (const call of writes)
    await expectRefused(spoil(call, ["form"], undefined), ["text"], huge);
});

it("accepts or refuses, and never fails on, any value in any field", async () => {
  const fields = allFields();
  const anyValue = fc.oneof(
    { arbitrary: fc.constantFrom(...ODD_VALUES), weight: 4 },
    fc.string({ unit: "binary" }),
    fc.double(),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...fields),
      anyValue,
      async ({ call, path }, value) => {
        expect(await outcomeOf(spoil(call, path, value))).toMatch(
          /^(accepted|refused)$/,
        );
      },
    ),
    { seed: 20270109, numRuns: 1000, unbiased: true },
  );
});
