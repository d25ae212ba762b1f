import { t } from "@lednacek/i18n";
import { formatAtTime } from "@lednacek/i18n/formatDate";
import type { Presence, SessionMember } from "@lednacek/types/session";
import { View } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Row } from "../../components/Row";
import { useIsNarrow } from "../../theme/useIsNarrow";
import { MarkTile } from "../attendance/MarkTile";
import { CorrectionButton } from "./CorrectionButton";

function describe({ source, confirmedAt, recordedBy }: Presence): string {
  if (source === "checkIn")
    return t("session:presence.checkedIn", { time: formatAtTime(confirmedAt) });
  return recordedBy
    ? t("session:presence.recordedBy", { name: recordedBy })
    : t("session:presence.recorded");
}

type PresenceRowProps = {
  sessionId: string;
  member: SessionMember;
  canCorrect: boolean;
};

export function PresenceRow({
  sessionId,
  member,
  canCorrect,
}: PresenceRowProps) {
  const { displayName: name, isOwn, presence } = member;
  const hasRoomForAvatar = !useIsNarrow();
  const mark = presence && <MarkTile small mark={presence.source} />;
  const avatar = (
    <View>
      <Avatar name={name} />
      {mark && (
        <View className="absolute -bottom-1.5 -right-2 rounded-lg bg-surface p-0.5">
          {mark}
        </View>
      )}
    </View>
  );

  return (
    <Row
      leading={hasRoomForAvatar ? avatar : mark}
      title={isOwn ? t("membership:you", { name }) : name}
      subtitle={presence && describe(presence)}
      trailing={
        canCorrect && <CorrectionButton sessionId={sessionId} member={member} />
      }
    />
  );
}
