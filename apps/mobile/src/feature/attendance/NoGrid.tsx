import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { problemOf } from "../../api/apiProblem";
import { EmptyState } from "../../components/EmptyState";
import { type Loadable, QueryState } from "../../components/QueryState";
import { useRefreshControl } from "../../components/useRefreshControl";

/** Stands in the grid's place while it loads, when it fails, and when the range has no session. */
export function NoGrid({ query }: { query: Loadable<unknown> }) {
  const { t } = useTranslation("attendance");
  const refreshControl = useRefreshControl(query);
  const problem = query.error && problemOf(query.error);
  // A retry would be refused again, so none is offered.
  const isRangeRefused = problem?.kind === "refused" && problem.status === 422;

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {isRangeRefused ? (
        <EmptyState
          icon={CalendarSearch}
          tone="attention"
          title={t("refusedTitle")}
          text={problem.message}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={CalendarSearch}
              title={t("emptyTitle")}
              text={t("emptyText")}
            />
          )}
        </QueryState>
      )}
    </ScrollView>
  );
}
