import { problemOf } from "../../api/apiProblem";
import { QueryScreen } from "../../components/QueryScreen";
import type { ScreenProps } from "../../navigation/routes";
import { ActivityDetail } from "./ActivityDetail";
import { useActivity } from "./activityQueries";
import { MissingActivity } from "./MissingActivity";

export function ActivityScreen({ route }: ScreenProps<"Activity">) {
  const { activityId, invitation } = route.params;
  const query = useActivity(activityId, invitation);

  const problem = query.error && problemOf(query.error);
  if (problem?.kind === "refused" && problem.status === 404)
    return <MissingActivity wasInvited={invitation !== undefined} />;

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
