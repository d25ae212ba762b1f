import { NOTIFICATION_TOGGLES, type User } from "@lednacek/types/user";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";

import { Note } from "../../components/Note";
import { RowGroup } from "../../components/RowGroup";
import { useDevice } from "../../device/DeviceContext";
import { PushOffer } from "../notification/PushOffer";
import { usePushPermission } from "../notification/pushQueries";
import { NotificationToggle } from "./NotificationToggle";

export function NotificationSettings({ user }: { user: User }) {
  const { t } = useTranslation(["account", "common"]);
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
          action={{
            label: t("common:openSettings"),
            onPress: links.openSettings,
          }}
        />
      )}
      <RowGroup>
        {NOTIFICATION_TOGGLES.map((name) => (
          <NotificationToggle key={name} name={name} saved={user[name]} />
        ))}
      </RowGroup>
    </>
  );
}
