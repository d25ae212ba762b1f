import { useNavigation } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../api/useOnline";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useConfirmedSignOut } from "../auth/useConfirmedSignOut";

export function ExitRows() {
  const { t } = useTranslation(["account", "auth"]);
  const navigation = useNavigation();
  const { signOut, isSigningOut } = useConfirmedSignOut();
  const isOnline = useOnline();

  return (
    <RowGroup>
      <Row
        icon={LogOut}
        title={t("auth:signOut")}
        trailing={null}
        disabled={!isOnline || isSigningOut}
        onPress={signOut}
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
