import { formatDate } from "@lednacek/i18n/formatDate";
import type { Member } from "@lednacek/types/membership";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";

type MemberRowProps = {
  member: Member;
  isOwn: boolean;
  onPress: (() => void) | undefined;
};

export function MemberRow({ member, isOwn, onPress }: MemberRowProps) {
  const { t } = useTranslation("membership");
  const { displayName: name, role, joinedAt } = member;

  return (
    <Row
      leading={<Avatar name={name} />}
      title={isOwn ? t("you", { name }) : name}
      subtitle={
        role === "member"
          ? t("memberSince", { date: formatDate(joinedAt) })
          : t(`role.${role}`)
      }
      trailing={onPress && <Icon icon={Ellipsis} tone="muted" />}
      onPress={onPress}
    />
  );
}
