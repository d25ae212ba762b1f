import "@expo/metro-runtime";
import "./preview.css";

import { makeBrowserDevice } from "@lednacek/dev/device/browser/browserDevice";
import { DeviceControls } from "@lednacek/dev/device/browser/DeviceControls";
import { App } from "@lednacek/mobile/src/App";
import { registerRootComponent } from "expo";

const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin;
const { device, controls } = makeBrowserDevice();

function Preview() {
  return (
    <div className="preview">
      <main className="preview-phone">
        <App apiUrl={apiUrl} device={device} />
      </main>
      <div className="preview-controls">
        <DeviceControls controls={controls} />
      </div>
    </div>
  );
}

registerRootComponent(Preview);
