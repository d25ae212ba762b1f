import type { ActivityCalendar } from "@lednacek/types/calendar";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import FileUp from "lucide-react-native/icons/file-up";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../api/useOnline";
import { IconTile } from "../../components/IconTile";
import { Note } from "../../components/Note";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { showFailure } from "../../components/toast";
import { useShareCalendarFile } from "./calendarQueries";
import { usePhoneCalendar } from "./usePhoneCalendar";
import { WritingOutcome } from "./WritingOutcome";

type CalendarCopiesProps = {
  activityId: string;
  invitation: string | undefined;
  calendar: ActivityCalendar;
};

export function CalendarCopies({
  activityId,
  invitation,
  calendar,
}: CalendarCopiesProps) {
  const { t } = useTranslation("calendar");
  const isOnline = useOnline();
  const { write, canWrite, isWriting, outcome } = usePhoneCalendar(calendar);
  const shareFile = useShareCalendarFile(activityId, invitation);
  const count = calendar.sessions.length;

  return (
    <>
      <SectionTitle title={t("copy.title")} />
      {outcome && <WritingOutcome outcome={outcome} />}
      <RowGroup>
        <Row
          leading={<IconTile icon={CalendarPlus} />}
          title={t("phone.label")}
          subtitle={
            isWriting ? t("phone.writing") : t("phone.description", { count })
          }
          disabled={!canWrite}
          onPress={write}
        />
        <Row
          leading={<IconTile icon={FileUp} />}
          title={t("file.label")}
          subtitle={t(
            shareFile.isPending ? "file.preparing" : "file.description",
          )}
          disabled={!isOnline || shareFile.isPending}
          onPress={() => shareFile.mutate(undefined, { onError: showFailure })}
        />
      </RowGroup>
      <Note text={t("copy.note")} />
    </>
  );
}
