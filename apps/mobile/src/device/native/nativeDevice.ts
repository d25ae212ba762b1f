import { randomUUID } from "expo-crypto";

import type { Device } from "../Device";
import type { Services } from "../Services";
import { calendar } from "./calendar";
import { confirm } from "./confirm";
import { makeCrashReports } from "./crashReports";
import { GoogleMap } from "./GoogleMap";
import { makeGoogle } from "./google";
import { haptics } from "./haptics";
import { images } from "./images";
import { links } from "./links";
import { getFix } from "./location";
import { makeNetwork } from "./network";
import { PickerSheet } from "./PickerSheet";
import { pickPhotos } from "./photos";
import { pickDate, pickTime } from "./pickers";
import { makePush } from "./push";
import { makeSecureStore } from "./secureStore";
import { makeShare } from "./share";

export function makeNativeDevice({
  hasMapsKey,
  hasFirebase,
  googleClientId,
}: Services): Device {
  return {
    crashReports: makeCrashReports(hasFirebase),
    location: { getFix },
    MapView: hasMapsKey ? GoogleMap : null,
    links,
    dialogs: { pickDate, pickTime, confirm },
    Overlay: PickerSheet,
    tokenStore: makeSecureStore("sign-in-token"),
    invitationStore: makeSecureStore("invitation"),
    network: makeNetwork(),
    push: makePush(),
    google: googleClientId ? makeGoogle(googleClientId) : null,
    photos: { pick: pickPhotos },
    images,
    share: makeShare(),
    calendar,
    haptics,
    randomUuid: randomUUID,
  };
}
