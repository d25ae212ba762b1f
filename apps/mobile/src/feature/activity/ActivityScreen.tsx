import { problemOf } from "../../api/apiProblem";
import { QueryScreen } from "../../components/QueryScreen";
import type { ScreenProps } from "../../navigation/routes";
import { DeadInvitation } from "../invitation/DeadInvitation";
import { ActivityDetail } from "./ActivityDetail";
import { useActivity } from "./activityQueries";

export function ActivityScreen({ route }: ScreenProps<"Activity">) {
  const { activityId, invitation } = route.params;
  const query = useActivity(activityId, invitation);

  const problem = query.error && problemOf(query.error);
  if (invitation && problem?.kind === "refused" && problem.status === 404)
    return <DeadInvitation />;

  return (
    <QueryScreen query={query}>
      {(activity) => (
        <ActivityDetail
          activity={activity}
          invitation={invitation}
          query={query}
        />
      )}
    </QueryScreen>
  );
}
