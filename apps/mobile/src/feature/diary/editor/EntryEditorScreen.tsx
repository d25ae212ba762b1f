import type { EntryType } from "@lednacek/domain/vocabulary";
import { entryFieldsSchema } from "@lednacek/types/diary";
import { useState } from "react";

import { usePragueNow } from "../../../api/usePragueNow";
import { QueryScreen } from "../../../components/QueryScreen";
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
