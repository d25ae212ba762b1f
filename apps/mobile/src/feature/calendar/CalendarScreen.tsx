import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/routes";
import { CalendarCopies } from "./CalendarCopies";
import { useCalendar } from "./calendarQueries";
import { SubscriptionCard } from "./SubscriptionCard";

export function CalendarScreen({ route }: ScreenProps<"Calendar">) {
  const { activityId, invitation } = route.params;
  const query = useCalendar(activityId, invitation);

  return (
    <Screen refreshes={query}>
      <QueryState query={query}>
        {(calendar) => (
          <>
            <Text role="heading" variant="heading">
              {calendar.activityName}
            </Text>
            {calendar.isMember && (
              <SubscriptionCard
                activityId={activityId}
                url={calendar.subscriptionUrl}
              />
            )}
            <CalendarCopies
              activityId={activityId}
              invitation={invitation}
              calendar={calendar}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
