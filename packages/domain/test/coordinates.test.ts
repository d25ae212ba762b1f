import { expect, it } from "vitest";

import { readCoordinates, writeCoordinates } from "../coordinates";

it.each([
  "50.035, 14.41",
  "50.035,14.41",
  " (50.035  14.41) ",
  "50,035 14,41",
  "50,035, 14,41",
  "50,035; 14,41",
  "50.0350000N, 14.4100000E",
  "50,035° s. š., 14,41° v. d.",
  "N 50°2.1', E 14°24.6'",
  `50°02'06.0"N 14°24'36.0"E`,
  "50° 2′ 6″ N, 14° 24′ 36″ E",
])("reads %s", (typed) => {
  expect(readCoordinates(typed)).toEqual({
    lat: expect.closeTo(50.035, 8),
    lng: expect.closeTo(14.41, 8),
  });
});

it.each(["-33.9, -70.6", "−33,9 −70,6", "33.9S, 70.6W"])(
  "reads %s as south and west",
  (typed) => {
    expect(readCoordinates(typed)).toEqual({ lat: -33.9, lng: -70.6 });
  },
);

it.each(["", "Braník", "50.035", "91, 14", "50, 181", "50.1, 14.2, 3.4"])(
  "finds no place in %j",
  (typed) => {
    expect(readCoordinates(typed)).toBeNull();
  },
);

it("writes five decimals and the hemispheres", () => {
  expect(writeCoordinates({ lat: 50.0339012, lng: -14.41 })).toBe(
    "50.03390N, 14.41000W",
  );
});
