import type { ActivityCalendar } from "@lednacek/types/calendar";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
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

type CalendarCopiesProps = { activityId: string; calendar: ActivityCalendar };

export function CalendarCopies({ activityId, calendar }: CalendarCopiesProps) {
  const { t } = useTranslation(["calendar", "common"]);
  const isOnline = useOnline();
  const { write, canWrite, outcome, openSettings } = usePhoneCalendar(calendar);
  const shareFile = useShareCalendarFile(activityId);
  const settings = { label: t("common:openSettings"), onPress: openSettings };

  return (
    <>
      <SectionTitle title={t("copy.title")} />
      {outcome === "added" && (
        <Note tone="success" icon={CircleCheck} text={t("phone.added")} />
      )}
      {outcome && outcome !== "added" && (
        <Note
          tone="attention"
          icon={CircleAlert}
          text={t(`phone.${outcome}`)}
          action={outcome === "denied" ? settings : undefined}
        />
      )}
      <RowGroup>
        <Row
          leading={<IconTile icon={CalendarPlus} />}
          title={t("phone.label")}
          subtitle={t("phone.description", { count: calendar.sessions.length })}
          disabled={!canWrite}
          onPress={write}
        />
        <Row
          leading={<IconTile icon={FileUp} />}
          title={t("file.label")}
          subtitle={t("file.description")}
          disabled={!isOnline || shareFile.isPending}
          onPress={() => shareFile.mutate(undefined, { onError: showFailure })}
        />
      </RowGroup>
      <Note text={t("copy.note")} />
    </>
  );
}
