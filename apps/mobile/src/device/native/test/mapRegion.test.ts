import { metresBetween } from "@lednacek/domain/distance";

import { boundsOf, regionAround } from "../mapRegion";

it("shows a 200 m radius with 50 m to spare on each side", () => {
  const pin = { lat: 50, lng: 14.4 };

  const { north, east } = boundsOf(regionAround({ ...pin, radiusM: 200 }));

  expect(metresBetween(pin, { ...pin, lat: north })).toBeCloseTo(250);
  expect(metresBetween(pin, { ...pin, lng: east })).toBeCloseTo(250);
});

it("keeps the bounds of a zoomed-out map on the globe", () => {
  const region = {
    latitude: 50,
    longitude: 15,
    latitudeDelta: 120,
    longitudeDelta: 340,
  };

  expect(boundsOf(region)).toEqual({
    north: 90,
    south: -10,
    east: 180,
    west: -155,
  });
});
