import { datePart } from "@lednacek/domain/calendarDate";
import { isCheckInOpen, sessionToOffer } from "@lednacek/domain/checkIn";
import {
  formatAtTime,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
} from "@lednacek/i18n/formatDate";
import type { HomeActivity } from "@lednacek/types/home";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { CheckInButton } from "../checkIn/CheckInButton";
import { ConfirmedCard } from "./ConfirmedCard";

type CheckInCardProps = { activity: HomeActivity; now: string };

/** Shows for as long as one of the activity's sessions is open. */
export function CheckInCard({ activity, now }: CheckInCardProps) {
  const { t } = useTranslation("home");
  const session = sessionToOffer(activity.sessions, new Date(now));
  if (!session) return null;
  if (session.attended)
    return <ConfirmedCard activity={activity} sessionId={session.id} />;

  const { startsAt, endsAt, closesAt, placeName } = session;
  const day = formatRelativeDay(startsAt, datePart(now));
  const confirmedNeighbour = activity.sessions.find(
    (other) => other.attended && isCheckInOpen(other, new Date(now)),
  );

  return (
    <Card variant="deep" className="gap-5">
      <View className="gap-1">
        <View className="mb-1 flex-row items-center gap-2">
          <Icon icon={Clock} tone="mutedOnDeep" size={18} />
          <Text variant="label" tone="mutedOnDeep" className="shrink">
            {t("openUntil", { time: formatTime(closesAt) })}
          </Text>
        </View>
        {/* In large type, long names would push the button off the screen. */}
        <Text role="heading" variant="figure" tone="onDeep" numberOfLines={3}>
          {activity.name}
        </Text>
        <Text tone="onDeep" numberOfLines={3}>
          {day} {formatTimeRange(startsAt, endsAt)} · {placeName}
        </Text>
        {confirmedNeighbour && (
          <Text variant="caption" tone="mutedOnDeep">
            {t("otherConfirmed", {
              time: formatAtTime(confirmedNeighbour.startsAt),
            })}
          </Text>
        )}
      </View>
      <CheckInButton sessionId={session.id} />
    </Card>
  );
}
