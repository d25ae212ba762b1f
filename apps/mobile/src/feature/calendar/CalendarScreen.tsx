import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { ActivityName } from "../activity/ActivityName";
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
            <ActivityName name={calendar.activityName} />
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
