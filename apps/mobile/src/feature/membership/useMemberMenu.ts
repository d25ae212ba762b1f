import type { Member, MemberList } from "@lednacek/types/membership";
import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";

import { useMenu } from "../../components/MenuContext";
import type { Menu } from "../../components/MenuSheet";
import { useUser } from "../auth/authQueries";
import { useMemberChanges } from "./useMemberChanges";

/** Gives what opens a member's menu, or undefined where the user has nothing to do there. */
export function useMemberMenu(
  activityId: string,
  list: MemberList | undefined,
) {
  const { t } = useTranslation(["membership", "report"]);
  const navigation = useNavigation();
  const showMenu = useMenu();
  const makeChange = useMemberChanges(activityId);
  const ownId = useUser()?.id;

  function actionsFor(
    member: Member,
    { role, archived }: MemberList,
  ): Menu["actions"] {
    const isOther = member.userId !== ownId;
    const canManage = role !== "member" && member.role !== "owner" && !archived;
    const demotion = isOther ? "demote" : "resign";
    return [
      canManage &&
        member.role === "member" && {
          label: t("promote.label"),
          description: t("promote.description"),
          icon: ShieldCheck,
          saves: true,
          onPress: () => makeChange("promote", member),
        },
      canManage &&
        member.role === "admin" && {
          label: t(`${demotion}.label`),
          description: t(`${demotion}.description`),
          icon: ShieldOff,
          saves: true,
          onPress: () => makeChange(demotion, member),
        },
      role === "owner" &&
        isOther && {
          label: t("transfer.label"),
          description: t("transfer.description"),
          icon: KeyRound,
          saves: true,
          onPress: () => makeChange("transfer", member),
        },
      isOther && {
        label: t("report:title.member"),
        description: t("report:goesToOperator"),
        icon: Flag,
        onPress: () =>
          navigation.navigate("Report", {
            activityId,
            subject: "member",
            subjectId: member.userId,
            subjectName: member.displayName,
          }),
      },
      canManage &&
        isOther && {
          label: t("remove.label"),
          description: t("remove.description"),
          icon: UserMinus,
          danger: true,
          saves: true,
          onPress: () => makeChange("remove", member),
        },
    ];
  }

  return (member: Member): (() => void) | undefined => {
    const actions = list ? actionsFor(member, list) : [];
    if (!actions.some(Boolean)) return undefined;
    return () => showMenu({ title: member.displayName, actions });
  };
}
