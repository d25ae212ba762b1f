import type { Activity } from "@lednacek/types/activity";
import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { HeaderButtons } from "../../components/HeaderButtons";
import { IconButton } from "../../components/IconButton";
import { useMenu } from "../../components/MenuContext";
import { standingIn } from "./standing";
import { useArchiving } from "./useArchiving";
import { useLeaving } from "./useLeaving";

type ActivityMenuProps = { activity: Activity; invitation: string | undefined };

export function ActivityMenu({ activity, invitation }: ActivityMenuProps) {
  const { t } = useTranslation(["activity", "common"]);
  const navigation = useNavigation();
  const showMenu = useMenu();
  const { leave } = useLeaving(activity);
  const { archive } = useArchiving(activity.id);
  const { isMember, isAdministrator, isOwner } = standingIn(activity);
  const activityId = activity.id;

  const edit = () => navigation.navigate("ActivityEditor", { activityId });
  const report = () =>
    navigation.navigate("Report", {
      activityId,
      subject: "activity",
      subjectId: activityId,
      subjectName: activity.name,
      invitation,
    });
  const openMenu = () =>
    showMenu({
      title: activity.name,
      actions: [
        !isOwner && { label: t("detail.report"), icon: Flag, onPress: report },
        isOwner &&
          !activity.archived && {
            label: t("archive.action"),
            icon: Archive,
            saves: true,
            onPress: archive,
          },
        isMember && {
          label: t("leave.action"),
          icon: LogOut,
          danger: true,
          saves: true,
          onPress: leave,
        },
      ],
    });

  return (
    <HeaderButtons>
      {isAdministrator && !activity.archived && (
        <IconButton icon={Pencil} label={t("detail.edit")} onPress={edit} />
      )}
      <IconButton icon={Ellipsis} label={t("common:more")} onPress={openMenu} />
    </HeaderButtons>
  );
}
