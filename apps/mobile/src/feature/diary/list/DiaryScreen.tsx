import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { QueryScreen } from "../../../components/QueryScreen";
import { Screen } from "../../../components/Screen";
import { useDiaryStatus } from "../diaryQueries";
import { EntryList } from "./EntryList";
import { LockedDiary } from "./LockedDiary";

export function DiaryScreen() {
  const statusQuery = useDiaryStatus();
  const { refetch } = statusQuery;

  // Each visit asks whether a membership or another phone has changed anything.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <QueryScreen query={statusQuery}>
      {(status) =>
        status.access === "locked" ? (
          <Screen refreshes={statusQuery}>
            <LockedDiary />
          </Screen>
        ) : (
          <EntryList canWrite={status.access === "open"} />
        )
      }
    </QueryScreen>
  );
}
