import type { Member } from "@lednacek/types/membership";
import { useTranslation } from "react-i18next";

import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import {
  useChangeRole,
  useRemoveMember,
  useTransferOwnership,
} from "./membershipQueries";

type Change = "promote" | "demote" | "resign" | "transfer" | "remove";

/** Asks first where the change takes something away, and says how it went. True once it is made. */
export function useMemberChanges(activityId: string) {
  const { t } = useTranslation("membership");
  const { dialogs } = useDevice();
  const changeRole = useChangeRole(activityId);
  const transferOwnership = useTransferOwnership(activityId);
  const removeMember = useRemoveMember(activityId);

  const demote = (userId: string) =>
    changeRole.mutateAsync({ userId, role: "member" });
  const requests: Record<Change, (userId: string) => Promise<unknown>> = {
    promote: (userId) => changeRole.mutateAsync({ userId, role: "admin" }),
    demote,
    resign: demote,
    transfer: transferOwnership.mutateAsync,
    remove: removeMember.mutateAsync,
  };

  const confirm = (change: Exclude<Change, "promote">, name: string) =>
    dialogs.confirm({
      title: t(`${change}.title`),
      message: t(`${change}.message`, { name }),
      confirmLabel: t(`${change}.confirm`),
      destructive: true,
    });

  return async (change: Change, member: Member): Promise<boolean> => {
    const name = member.displayName;
    if (change !== "promote" && !(await confirm(change, name))) return false;
    try {
      await requests[change](member.userId);
      showToast(t(`${change}.done`, { name }));
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
