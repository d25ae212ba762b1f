import { QueryScreen } from "../../../components/QueryScreen";
import type { ScreenProps } from "../../../navigation/routes";
import { useEntry, useImportedEntry } from "../diaryQueries";
import { SafetyNote } from "../SafetyNote";
import { EntryEditor } from "./EntryEditor";

export function EntryEditorScreen({
  route: { params },
}: ScreenProps<"EntryEditor">) {
  if (!params) return <EntryEditor />;
  if ("entryId" in params) return <SavedEntryEditor {...params} />;
  return <SessionEntryEditor {...params} />;
}

function SavedEntryEditor({ entryId }: { entryId: string }) {
  const query = useEntry(entryId);
  return (
    <QueryScreen query={query}>
      {(entry) => <EntryEditor entry={entry} />}
    </QueryScreen>
  );
}

/** Opened straight after a check-in, which can be somebody's first use of the diary. */
function SessionEntryEditor({ sessionId }: { sessionId: string }) {
  const query = useImportedEntry(sessionId);
  return (
    <QueryScreen query={query}>
      {(entry) => <EntryEditor entry={entry} header={<SafetyNote />} />}
    </QueryScreen>
  );
}
