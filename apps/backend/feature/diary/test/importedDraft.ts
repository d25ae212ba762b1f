import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { entriesOf } from "@lednacek/dev/testing/diary";
import type { TestServer } from "@lednacek/dev/testing/testServer";

import { onlyRow } from "../../../infra/database/queryTools";

/** A club whose member has checked in, and the draft that this gave them. */
export async function importedDraft(server: TestServer) {
  const club = await createClub(server);
  await checkIn(club.member, club.session);
  const draft = onlyRow(await entriesOf(club.member));
  const path = `/diary/entries/${draft.id}`;
  return {
    ...club,
    draft,
    editDraft: (changes: object) =>
      club.member.put(path, { ...draft, ...changes }),
    deleteDraft: () => club.member.delete(path),
  };
}
