import { NOTIFICATION_TOGGLES, type User } from "@lednacek/types/user";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Note } from "../../components/Note";
import { RowGroup } from "../../components/RowGroup";
import { useDevice } from "../../device/DeviceContext";
import { PushOffer } from "../notification/PushOffer";
import { usePushPermission } from "../notification/pushQueries";
import { NotificationToggle } from "./NotificationToggle";

export function NotificationSettings({ user }: { user: User }) {
  const { t } = useTranslation("account");
  const { links } = useDevice();
  const permission = usePushPermission();

  return (
    <>
      {user.status === "active" && <PushOffer />}
      {permission === "denied" && (
        <Note
          tone="attention"
          icon={BellOff}
          title={t("pushOff.title")}
          text={t("pushOff.text")}
        >
          <Button
            variant="link"
            label={t("pushOff.openSettings")}
            onPress={links.openSettings}
            className="-mb-3 -mt-1"
          />
        </Note>
      )}
      <RowGroup>
        {NOTIFICATION_TOGGLES.map((name) => (
          <NotificationToggle key={name} name={name} saved={user[name]} />
        ))}
      </RowGroup>
    </>
  );
}
