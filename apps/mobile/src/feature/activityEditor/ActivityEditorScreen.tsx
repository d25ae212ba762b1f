import { QueryScreen } from "../../components/QueryScreen";
import type { ScreenProps } from "../../navigation/routes";
import { useActivityToEdit } from "../activity/activityQueries";
import { ActivityEditor } from "./ActivityEditor";

function SavedActivityEditor({ activityId }: { activityId: string }) {
  return (
    <QueryScreen query={useActivityToEdit(activityId)}>
      {(activity) => <ActivityEditor activity={activity} />}
    </QueryScreen>
  );
}

export function ActivityEditorScreen({ route }: ScreenProps<"ActivityEditor">) {
  if (!route.params) return <ActivityEditor />;
  return <SavedActivityEditor activityId={route.params.activityId} />;
}
