import { boundsAround } from "../../../device/mapBounds";
import { closerLookAt, WHOLE_COUNTRY } from "../mapFocus";

const place = { lat: 50, lng: 14.4, radiusM: 200 };

it("zooms in tenfold on a tap at the whole country", () => {
  const look = closerLookAt(place, boundsAround(WHOLE_COUNTRY));

  expect(look?.radiusM).toBeCloseTo(25_000, -1);
});

it("zooms no closer than the check-in radius", () => {
  const look = closerLookAt(place, boundsAround({ ...place, radiusM: 1600 }));

  expect(look).toEqual(place);
});

it("stays put on a map of a few streets", () => {
  const look = closerLookAt(place, boundsAround({ ...place, radiusM: 500 }));

  expect(look).toBeNull();
});
