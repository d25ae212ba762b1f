import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { readApiUrl, readServices } from "./src/device/native/buildSettings";
import { makeNativeDevice } from "./src/device/native/nativeDevice";

const apiUrl = readApiUrl();
const device = makeNativeDevice(readServices());

function Root() {
  return <App apiUrl={apiUrl} device={device} />;
}

registerRootComponent(Root);
