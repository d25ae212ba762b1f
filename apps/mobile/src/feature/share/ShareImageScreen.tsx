import type { DateRange } from "@lednacek/domain/calendarDate";
import type { EntryType } from "@lednacek/domain/vocabulary";
import type { DiaryEntry } from "@lednacek/types/diary";

import { QueryScreen } from "../../components/QueryScreen";
import type { ScreenProps } from "../../navigation/routes";
import { useEntry } from "../diary/diaryQueries";
import { useHighlights, useStatistics } from "../statistics/statisticsQueries";
import { ShareComposer } from "./ShareComposer";
import { entryContent, periodContent, weeksUpTo } from "./shareContent";

export function ShareImageScreen({
  route: { params },
}: ScreenProps<"ShareImage">) {
  return "entryId" in params ? (
    <EntryLoader {...params} />
  ) : (
    <PeriodShare {...params} />
  );
}

function EntryLoader({ entryId }: { entryId: string }) {
  const query = useEntry(entryId);
  return (
    <QueryScreen query={query}>
      {(entry) => <EntryShare entry={entry} />}
    </QueryScreen>
  );
}

function EntryShare({ entry }: { entry: DiaryEntry }) {
  const query = useStatistics(entry.type, weeksUpTo(entry));

  return (
    <QueryScreen query={query}>
      {(recent) => (
        <ShareComposer
          content={entryContent(entry, recent)}
          photoIds={entry.photoIds}
          startsWithPhoto
        />
      )}
    </QueryScreen>
  );
}

function PeriodShare({ type, range }: { type: EntryType; range: DateRange }) {
  const statisticsQuery = useStatistics(type, range);
  const highlightsQuery = useHighlights(type, range);

  return (
    <QueryScreen query={statisticsQuery}>
      {(statistics) => (
        <QueryScreen query={highlightsQuery}>
          {({ placeName, photoIds }) => (
            <ShareComposer
              content={periodContent(type, statistics, placeName)}
              photoIds={photoIds}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
