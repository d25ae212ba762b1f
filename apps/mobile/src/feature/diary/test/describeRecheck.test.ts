import { describeRecheck } from "../list/describeRecheck";

it.each([
  [1, 0, "Z\u00a0docházky přibyl 1 zápis."],
  [0, 5, "Ubylo 5 nevyplněných zápisů bez účasti."],
  [
    3,
    1,
    "Z\u00a0docházky přibyly 3 zápisy. Ubyl 1 nevyplněný zápis bez účasti.",
  ],
])("says that a check added %i and removed %i", (added, removed, sentence) => {
  expect(describeRecheck({ added, removed })).toBe(sentence);
});
