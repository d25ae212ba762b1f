import { datePart } from "@lednacek/domain/calendarDate";
import { isCheckInOpen } from "@lednacek/domain/checkIn";
import { t } from "@lednacek/i18n";
import { formatDayAndTime } from "@lednacek/i18n/formatDate";
import type { OwnSession } from "@lednacek/types/session";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";

import { usePragueNow } from "../../api/usePragueNow";
import { Badge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { ROW_LAYOUT } from "../../components/Row";
import { Text } from "../../components/Text";
import { useIsNarrow } from "../../theme/useIsNarrow";
import { MarkTile } from "../attendance/MarkTile";

function remarkOn({
  cancelReason,
  oneOff,
  placeName,
}: OwnSession): string | null {
  if (cancelReason !== null)
    return t("session:cancelled", { reason: cancelReason });
  return oneOff ? `${t("session:oneOff")} · ${placeName}` : null;
}

function AttendedBadge() {
  const label = t("session:attended");
  const hasRoomForLabel = !useIsNarrow();
  if (hasRoomForLabel) return <Badge icon={Check} label={label} />;

  return (
    <View aria-label={label}>
      <MarkTile mark="checkIn" />
    </View>
  );
}

function badgeOf(session: OwnSession, now: string) {
  if (session.cancelReason !== null) return null;
  if (session.attended) return <AttendedBadge />;
  if (!isCheckInOpen(session, new Date(now))) return null;
  return <Badge tone="success" label={t("session:open")} />;
}

type SessionRowProps = {
  session: OwnSession;
  /** Left out for a non-member, who can neither open the session nor check in. */
  onPress?: () => void;
  /** Under a heading that names the year. */
  hidesYear?: boolean;
};

export function SessionRow({ session, onPress, hidesYear }: SessionRowProps) {
  const now = usePragueNow();
  const isCancelled = session.cancelReason !== null;
  const remark = remarkOn(session);

  const summary = (
    <View className="flex-1">
      <Text
        variant={isCheckInOpen(session, new Date(now)) ? "strong" : "body"}
        tone={isCancelled ? "muted" : "ink"}
        className={isCancelled ? "line-through" : ""}
      >
        {formatDayAndTime(session.startsAt, datePart(now), { hidesYear })}
      </Text>
      {remark && (
        <Text variant="caption" tone="muted">
          {remark}
        </Text>
      )}
    </View>
  );
  if (!onPress) return <View className={ROW_LAYOUT}>{summary}</View>;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW_LAYOUT} active:bg-sunken`}
    >
      {summary}
      {badgeOf(session, now) ?? <Icon icon={ChevronRight} tone="muted" />}
    </Pressable>
  );
}
