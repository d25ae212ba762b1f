import {
  type InvitationTarget,
  readAppLink,
} from "@lednacek/domain/invitationLink";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useAuth } from "../auth/AuthContext";
import { useUser } from "../auth/authQueries";

/**
 * Opens an invitation's activity as soon as the user may see it. Until then the link stays on the
 * phone: a guardian can take days to answer.
 */
export function InvitationLinks() {
  const { t } = useTranslation("invitation");
  const { links, invitationStore } = useDevice();
  const navigation = useNavigation();
  const { isSignedIn } = useAuth();
  const status = useUser()?.status;
  const [target, setTarget] = useState<InvitationTarget | null>(null);

  const receive = useEffectEvent(async (link: string) => {
    const invited = readAppLink(link);
    if (!invited) return;
    await invitationStore.write(link);
    setTarget(invited);
  });

  useEffect(() => {
    links.getInitial().then(async (initial) => {
      const link = initial ?? (await invitationStore.read());
      if (link) receive(link);
    });
    return links.subscribe((link) => receive(link));
  }, [links, invitationStore]);

  useEffect(() => {
    if (!target) return;
    if (!isSignedIn) showToast(t("afterSignIn"));
    if (status === "pendingGuardian") showToast(t("afterApproval"));
    if (status !== "active") return;

    navigation.dispatch(StackActions.push("Activity", target));
    setTarget(null);
    invitationStore.clear();
  }, [target, isSignedIn, status, navigation, invitationStore, t]);

  return null;
}
