import { t } from "@lednacek/i18n";
import { formatDayAndTime } from "@lednacek/i18n/formatDate";
import { formatDistance } from "@lednacek/i18n/formatNumber";
import type { HomeActivity } from "@lednacek/types/home";
import type { OwnSession } from "@lednacek/types/session";
import { View } from "react-native";

import { useToday } from "../../api/useToday";
import { Text } from "../../components/Text";
import type { CheckInState } from "./useCheckIn";

export type OutcomeProps = {
  state: CheckInState;
  activity: HomeActivity | undefined;
  session: OwnSession | undefined;
};

function explain({ state, activity, session }: OutcomeProps): string {
  switch (state.outcome) {
    case "confirmed":
    case "alreadyConfirmed":
      // The score includes this session only once Home has reloaded.
      if (!activity || !session?.attended) return "";
      return t("checkIn:nthOfSeason", { number: activity.score.attended });
    case "tooFar":
      return t("checkIn:advice.tooFar", {
        distance: formatDistance(state.distanceM),
      });
    case "noSessionNow":
      return session?.cancelReason
        ? t("checkIn:advice.cancelled", { reason: session.cancelReason })
        : t("checkIn:advice.noSessionNow");
    case "failed":
      return state.message;
    default:
      return t(`checkIn:advice.${state.outcome}`);
  }
}

export function OutcomeText(props: OutcomeProps) {
  const today = useToday();
  const { state, activity, session } = props;

  return (
    <View className="max-w-80 items-center">
      <Text
        role="heading"
        variant={state.outcome === "confirmed" ? "display" : "title"}
        tone="onDeep"
        className="mb-2 text-center"
      >
        {t(`checkIn:titles.${state.outcome}`)}
      </Text>
      <Text variant="lead" tone="onDeep" className="min-h-7 text-center">
        {explain(props)}
      </Text>
      {activity && session && (
        <Text tone="mutedOnDeep" className="mt-3 text-center">
          {activity.name} ·{" "}
          {formatDayAndTime(session.startsAt, today)
            .toLowerCase()
            .replaceAll(" ", "\u00a0")}
        </Text>
      )}
    </View>
  );
}
