import { isCheckInOpen } from "@lednacek/domain/checkIn";
import type { SessionDetail } from "@lednacek/types/session";
import Users from "lucide-react-native/icons/users";

import { usePragueNow } from "../../api/usePragueNow";
import { ListScreen } from "../../components/ListScreen";
import { Note } from "../../components/Note";
import type { Loadable } from "../../components/QueryState";
import { CheckInButton } from "../checkIn/CheckInButton";
import { hasCome } from "./hasCome";
import { PresenceRow } from "./PresenceRow";
import { rollCallOf } from "./rollCall";
import { SessionHeading } from "./SessionHeading";
import { SessionMenu } from "./SessionMenu";
import { SessionPlace } from "./SessionPlace";
import { WaterTemperature } from "./WaterTemperature";

type SessionOverviewProps = {
  session: SessionDetail;
  query: Loadable<SessionDetail>;
};

export function SessionOverview({ session, query }: SessionOverviewProps) {
  const now = usePragueNow();
  const { members, sectionOf, canCorrect, remark } = rollCallOf(session, now);
  const hasOpened = hasCome(session.opensAt, now);
  const canCheckIn =
    isCheckInOpen(session, new Date(now)) &&
    !session.attended &&
    !session.archived;

  return (
    <>
      {session.canManage && <SessionMenu session={session} now={now} />}
      <ListScreen
        query={query}
        header={
          <>
            <SessionHeading session={session} now={now} />
            <SessionPlace session={session} />
            {session.kind === "coldWater" && hasOpened && (
              <WaterTemperature session={session} />
            )}
            {remark && <Note icon={Users} text={remark} />}
          </>
        }
        items={members}
        keyOf={(member) => member.userId}
        sectionOf={sectionOf}
        // The key keeps a recycled row from inheriting another member's save.
        renderItem={(member) => (
          <PresenceRow
            key={member.userId}
            sessionId={session.id}
            member={member}
            canCorrect={canCorrect}
          />
        )}
        empty={null}
        footer={canCheckIn && <CheckInButton sessionId={session.id} />}
      />
    </>
  );
}
