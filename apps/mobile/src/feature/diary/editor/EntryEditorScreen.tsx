import type { EntryType } from "@lednacek/domain/vocabulary";
import { entryFieldsSchema } from "@lednacek/types/diary";
import { useState } from "react";

import { usePragueNow } from "../../../api/usePragueNow";
import { QueryScreen } from "../../../components/QueryScreen";
import type { Loadable } from "../../../components/QueryState";
import { useDevice } from "../../../device/DeviceContext";
import type { ScreenProps } from "../../../navigation/routes";
import { useEntry, useImportedEntry } from "../diaryQueries";
import { SafetyNote } from "../SafetyNote";
import { EntryEditor } from "./EntryEditor";
import type { EditedEntry } from "./useEntryEditor";

export function EntryEditorScreen({
  route: { params },
}: ScreenProps<"EntryEditor">) {
  if ("newType" in params) return <NewEntryEditor type={params.newType} />;
  if ("entryId" in params) return <SavedEntryEditor {...params} />;
  return <SessionEntryEditor {...params} />;
}

function NewEntryEditor({ type }: { type: EntryType }) {
  const { randomUuid } = useDevice();
  const now = usePragueNow();
  const [blank] = useState<EditedEntry>(() => ({
    ...entryFieldsSchema.parse({ type, at: now }),
    id: randomUuid(),
    source: "manual",
  }));
  return <EntryEditor isNew entry={blank} />;
}

/** An entry can be removed elsewhere. The form then stays with what was typed, and its save explains. */
function keptOnceLoaded({
  data,
  error,
  refetch,
}: Loadable<EditedEntry>): Loadable<EditedEntry> {
  return { data, error: data ? null : error, refetch };
}

function SavedEntryEditor({ entryId }: { entryId: string }) {
  const query = keptOnceLoaded(useEntry(entryId));
  return (
    <QueryScreen query={query}>
      {(entry) => <EntryEditor entry={entry} />}
    </QueryScreen>
  );
}

/** Opened straight after a check-in, which can be somebody's first use of the diary. */
function SessionEntryEditor({ sessionId }: { sessionId: string }) {
  const query = keptOnceLoaded(useImportedEntry(sessionId));
  return (
    <QueryScreen query={query}>
      {(entry) => <EntryEditor entry={entry} header={<SafetyNote />} />}
    </QueryScreen>
  );
}
