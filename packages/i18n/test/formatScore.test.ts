import { expect, it } from "vitest";

import { formatFraction } from "../formatScore";

it.each([
  [1, "1 z 1 termínu"],
  [4, "1 ze 4 termínů"],
  [5, "1 z 5 termínů"],
  [7, "1 ze 7 termínů"],
  [10, "1 z 10 termínů"],
  [17, "1 ze 17 termínů"],
  [28, "1 z 28 termínů"],
  [45, "1 ze 45 termínů"],
  [104, "1 ze 104 termínů"],
])("writes one out of %i as it is spoken", (held, text) => {
  expect(formatFraction({ attended: 1, held }).replace(/\s/g, " ")).toBe(text);
});
