import type { Activity } from "@lednacek/types/activity";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useLeave } from "../membership/membershipQueries";
import { standingIn } from "./standing";

/** Ends a membership or withdraws a request, after asking. An owner is sent to hand over first. */
export function useLeaving(activity: Activity) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const leaving = useLeave(activity.id);
  const { isMember, isOwner } = standingIn(activity);

  function ask(who: "owner" | "member" | "applicant"): Promise<boolean> {
    const wording = t(`leave.${who}`, { returnObjects: true });
    return dialogs.confirm({ ...wording, destructive: who !== "owner" });
  }

  async function offerHandover(): Promise<void> {
    if (await ask("owner"))
      navigation.navigate("Members", { activityId: activity.id });
  }

  async function leave(): Promise<void> {
    if (!(await ask(isMember ? "member" : "applicant"))) return;
    leaving.mutate(undefined, {
      onError: showFailure,
      onSuccess() {
        showToast(t(isMember ? "leave.left" : "leave.withdrawn"));
        navigation.goBack();
      },
    });
  }

  return {
    leave: isOwner ? offerHandover : leave,
    isLeaving: leaving.isPending,
  };
}
