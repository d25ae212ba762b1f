import { QueryScreen } from "../../components/QueryScreen";
import type { ScreenProps } from "../../navigation/routes";
import { useActivity } from "../activity/activityQueries";
import { NewSessionForm } from "./NewSessionForm";

export function NewSessionScreen({ route }: ScreenProps<"NewSession">) {
  const query = useActivity(route.params.activityId);

  return (
    <QueryScreen query={query}>
      {(activity) => <NewSessionForm activity={activity} />}
    </QueryScreen>
  );
}
