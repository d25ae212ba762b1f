import type { Role } from "@lednacek/domain/vocabulary";
import type { Member } from "@lednacek/types/membership";
import { useIsMutating } from "@tanstack/react-query";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../api/useOnline";
import { Avatar } from "../../components/Avatar";
import { EmptyState } from "../../components/EmptyState";
import { ListScreen } from "../../components/ListScreen";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/routes";
import { ActivityName } from "../activity/ActivityName";
import { useMembers } from "../membership/membershipQueries";
import { useMemberChanges } from "../membership/useMemberChanges";

export function HandOverScreen({ route, navigation }: ScreenProps<"HandOver">) {
  const { activityId } = route.params;
  const { t } = useTranslation(["account", "membership"]);
  const list = useMembers(activityId);
  const makeChange = useMemberChanges(activityId);
  const isOnline = useOnline();
  const isSaving = useIsMutating() > 0;

  async function handOverTo(member: Member): Promise<void> {
    const isHandedOver = await makeChange("transfer", member);
    if (isHandedOver && navigation.isFocused()) navigation.goBack();
  }

  const withRole = (role: Role) =>
    list.data?.members.filter((member) => member.role === role) ?? [];
  const candidates = [...withRole("admin"), ...withRole("member")];

  const header = list.data && candidates.length > 0 && (
    <>
      <ActivityName name={list.data.activityName} />
      <Text>{t("handOver.intro")}</Text>
    </>
  );

  return (
    <ListScreen
      query={list}
      items={candidates}
      keyOf={(member) => member.userId}
      header={header}
      renderItem={(member) => (
        <Row
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={member.role === "admin" ? t("membership:role.admin") : null}
          disabled={!isOnline || isSaving}
          onPress={() => handOverTo(member)}
        />
      )}
      empty={
        <EmptyState
          icon={Users}
          tone="muted"
          title={t("handOver.nobodyTitle")}
          text={t("handOver.nobody")}
        />
      }
    />
  );
}
