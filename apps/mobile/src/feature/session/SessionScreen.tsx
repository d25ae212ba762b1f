import { QueryScreen } from "../../components/QueryScreen";
import type { ScreenProps } from "../../navigation/routes";
import { SessionOverview } from "./SessionOverview";
import { useSession } from "./sessionQueries";

export function SessionScreen({ route }: ScreenProps<"Session">) {
  const query = useSession(route.params.sessionId);

  return (
    <QueryScreen query={query}>
      {(session) => <SessionOverview session={session} query={query} />}
    </QueryScreen>
  );
}
