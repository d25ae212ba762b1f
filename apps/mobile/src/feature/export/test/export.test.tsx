import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { act, screen, waitFor } from "@testing-library/react-native";

import { press } from "../../../test/gestures";
import { serverForScreens } from "../../../test/serverForScreens";
import { unreliableApiFor } from "../../../test/unreliableApiFor";
import { openDiary } from "../../diary/test/openDiary";

const server = serverForScreens();
const api = unreliableApiFor(server);

async function openExport(entries: object[]) {
  const diarist = await registerDiarist(server);
  for (const entry of entries) await addEntry(diarist, entry);
  const phone = await openDiary(api, diarist);
  await press("Exportovat deník");
  return phone;
}

async function fileInShareSheet(phone) {
  await waitFor(() => expect(phone.records.sharedFiles).toHaveLength(1));
  return phone.records.sharedFiles[0];
}

it("acceptance 10: a CSV with a header and one row for each entry opens in the share sheet", async () => {
  const phone = await openExport([
    { at: "2027-01-02T09:00", waterC: 4.5 },
    { at: "2027-01-08T07:00", type: "shower" },
  ]);

  await press("CSV");
  await press("Exportovat");

  const file = await fileInShareSheet(phone);
  expect(file).toMatchObject({
    name: "lednacek-denik.csv",
    mimeType: "text/csv",
  });
  expect(file.text.trimEnd().split("\r\n")).toEqual([
    expect.stringMatching(/^\ufeffDatum a čas,Druh,Místo,Voda/),
    "2027-01-02T09:00:00+01:00,Plavání venku,,4.5,,,,,,Vlastní,,",
    "2027-01-08T07:00:00+01:00,Studená sprcha,,,,,,,,Vlastní,,",
  ]);
});

it("shares a binary workbook unless another format is chosen", async () => {
  const phone = await openExport([{}]);

  await press("Exportovat");

  const { name, bytes } = await fileInShareSheet(phone);
  expect(name).toBe("lednacek-denik.xls");
  expect([...bytes.slice(0, 4)]).toEqual([0xd0, 0xcf, 0x11, 0xe0]);
});

it("exports only the picked range", async () => {
  const phone = await openExport([
    { at: "2026-12-23T09:00" },
    { at: "2026-12-24T09:00" },
  ]);
  await press("Vlastní");
  phone.answers.dates.push("2026-12-24");
  await press("Od");

  await press("JSON");
  await press("Exportovat");

  const { text } = await fileInShareSheet(phone);
  expect(JSON.parse(text).entries).toMatchObject([
    { at: "2026-12-24T09:00:00+01:00" },
  ]);
});

it("exports a last attendance after its member has left", async () => {
  const { member, session, activity } = await createClub(server);
  await addEntry(member);
  await checkIn(member, session);
  await member.post(`/activities/${activity.id}/leave`);
  const phone = await openDiary(server, member);

  await press("Exportovat deník");
  await press("JSON");
  await press("Exportovat");

  const { text } = await fileInShareSheet(phone);
  expect(JSON.parse(text).entries).toMatchObject([
    { source: "manual" },
    { source: "attendance" },
  ]);
});

it("offers no file for a range without entries", async () => {
  await openExport([{ at: "2026-12-23T09:00" }]);

  await press("Letos");

  expect(await screen.findByText("Není co exportovat")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Exportovat" })).toBeDisabled();
});

it("cannot export offline", async () => {
  const phone = await openExport([{}]);

  await act(async () => phone.setOnline(false));

  expect(screen.getByRole("button", { name: "Exportovat" })).toBeDisabled();
});

it("shares the file on a retry after a download that broke off", async () => {
  const phone = await openExport([{}]);
  api.cutOff("GET /export");
  await press("TSV");
  await press("Exportovat");
  await screen.findByText(/Nedaří se spojit se serverem/);

  api.recover();
  await press("Zkusit znovu");

  expect((await fileInShareSheet(phone)).name).toBe("lednacek-denik.tsv");
});
