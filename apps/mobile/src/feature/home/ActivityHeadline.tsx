import { datePart } from "@lednacek/domain/calendarDate";
import { t } from "@lednacek/i18n";
import { formatDayAndTime } from "@lednacek/i18n/formatDate";
import type { HomeActivity } from "@lednacek/types/home";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import { View } from "react-native";

import { Badge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { KindTile } from "../activity/KindTile";
import { agendaOf } from "./agenda";

function whatIsNext(activity: HomeActivity, now: string): string {
  if (activity.state === "pending") return t("activity:join.pending");
  const today = datePart(now);
  const { next } = agendaOf(activity, now);
  if (!next)
    return t(
      activity.seasonEnd < today ? "home:seasonOver" : "home:noNextSession",
    );

  const when = formatDayAndTime(next.startsAt, today);
  const isElsewhere = next.placeName !== activity.placeName;
  return isElsewhere ? `${when} · ${next.placeName}` : when;
}

type ActivityHeadlineProps = { activity: HomeActivity; now: string };

export function ActivityHeadline({ activity, now }: ActivityHeadlineProps) {
  const { name, kind, state, unreadNotices } = activity;

  return (
    <View className="flex-row items-center gap-3">
      <KindTile kind={kind} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="muted">
            {whatIsNext(activity, now)}
          </Text>
        </View>
        {unreadNotices > 0 && (
          <Badge
            tone="attention"
            label={t("home:notices", { number: unreadNotices })}
          />
        )}
      </View>
      {unreadNotices === 0 && (
        <Icon
          icon={state === "pending" ? Hourglass : ChevronRight}
          tone="muted"
        />
      )}
    </View>
  );
}
