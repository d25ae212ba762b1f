import { makeTestDevice } from "@lednacek/dev/device/testDevice";
import { onlineManager } from "@tanstack/react-query";

import { serverForScreens } from "../../test/serverForScreens";
import { unreliableApiFor } from "../../test/unreliableApiFor";
import { makeOnlineWatch } from "../onlineWatch";

const api = unreliableApiFor(serverForScreens());
let stopWatching: () => void;

function watchPhone() {
  const phone = makeTestDevice();
  const watch = makeOnlineWatch(api.url);
  stopWatching = watch.follow(phone.device.network);
  return { phone, checkServer: watch.checkServer };
}

afterEach(() => stopWatching());

it("stays online when the server answers with an error", async () => {
  const { checkServer } = watchPhone();
  api.refuse("GET /health", 503);

  await checkServer();

  expect(onlineManager.isOnline()).toBe(true);
});

it("stays offline when the server's answer comes after the network is gone", async () => {
  const { phone, checkServer } = watchPhone();
  const check = checkServer();

  phone.setOnline(false);
  await check;

  expect(onlineManager.isOnline()).toBe(false);
});

it("stays online on a new network when a check from the old one fails", async () => {
  const { phone, checkServer } = watchPhone();
  api.cutOff("GET /health");
  const check = checkServer();

  phone.setOnline(false);
  phone.setOnline(true);
  await check;

  expect(onlineManager.isOnline()).toBe(true);
});
