import type { Member } from "@lednacek/types/membership";
import { useTranslation } from "react-i18next";

import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import {
  useChangeRole,
  useRemoveMember,
  useTransferOwnership,
} from "./membershipQueries";

type Change = "promote" | "demote" | "transfer" | "remove";

export function useMemberChanges(
  activityId: string,
): Record<Change, (member: Member) => void> {
  const { t } = useTranslation("membership");
  const { dialogs } = useDevice();
  const changeRole = useChangeRole(activityId);
  const transferOwnership = useTransferOwnership(activityId);
  const removeMember = useRemoveMember(activityId);

  const confirm = (change: Exclude<Change, "promote">, member: Member) =>
    dialogs.confirm({
      title: t(`${change}.title`),
      message: t(`${change}.message`, { name: member.displayName }),
      confirmLabel: t(`${change}.confirm`),
      destructive: true,
    });

  const feedback = (change: Change, member: Member) => ({
    onSuccess: () =>
      showToast(t(`${change}.done`, { name: member.displayName })),
    onError: showFailure,
  });

  return {
    promote(member) {
      changeRole.mutate(
        { userId: member.userId, role: "admin" },
        feedback("promote", member),
      );
    },
    async demote(member) {
      if (!(await confirm("demote", member))) return;
      changeRole.mutate(
        { userId: member.userId, role: "member" },
        feedback("demote", member),
      );
    },
    async transfer(member) {
      if (!(await confirm("transfer", member))) return;
      transferOwnership.mutate(member.userId, feedback("transfer", member));
    },
    async remove(member) {
      if (!(await confirm("remove", member))) return;
      removeMember.mutate(member.userId, feedback("remove", member));
    },
  };
}
