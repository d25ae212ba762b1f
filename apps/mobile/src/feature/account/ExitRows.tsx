import { useNavigation } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../api/useOnline";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useDevice } from "../../device/DeviceContext";
import { useSignOut } from "../auth/authQueries";

export function ExitRows() {
  const { t } = useTranslation(["account", "auth"]);
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const signOut = useSignOut();
  // Only the server can stop this user's pushes from reaching the phone.
  const canSignOut = useOnline();

  async function confirmAndSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("signOut.question"),
      message: t("signOut.message"),
      confirmLabel: t("auth:signOut"),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <RowGroup>
      <Row
        icon={LogOut}
        title={t("auth:signOut")}
        trailing={null}
        disabled={!canSignOut}
        onPress={confirmAndSignOut}
      />
      <Row
        danger
        icon={Trash}
        title={t("profile.delete")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </RowGroup>
  );
}
