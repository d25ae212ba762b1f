import type { Point } from "@lednacek/domain/distance";

/** The swimming club's pin, which is also where the preview's phone starts. */
export const BRANIK: Point = { lat: 50.0368, lng: 14.4118 };

/** Activities that the test logins do not belong to, for Discover. */
export const ELSEWHERE = [
  {
    name: "Ledoborci Hostivař",
    placeName: "Hostivařská přehrada",
    lat: 50.0404,
    lng: 14.5395,
  },
  {
    name: "Brněnští tučňáci",
    placeName: "Kozí horka",
    lat: 49.2386,
    lng: 16.5058,
  },
  {
    name: "Mroži z Boleváku",
    placeName: "Velký Bolevecký rybník",
    lat: 49.7745,
    lng: 13.3995,
    visibility: "approval",
  },
  {
    name: "Čtvrteční kruhový trénink",
    placeName: "Sokolovna Vršovice",
    lat: 50.0686,
    lng: 14.4505,
    kind: "other",
    kindLabel: "Cvičení",
    description: "Hodina cvičení s vlastní vahou. Přezůvky s sebou.",
    rules: [{ weekday: 4, startTime: "19:00", durationMin: 60 }],
  },
];
