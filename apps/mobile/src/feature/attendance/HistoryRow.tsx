import { t } from "@lednacek/i18n";
import { capitalize, formatAtTime, formatDay } from "@lednacek/i18n/formatDate";
import type { MarkedSession } from "@lednacek/types/session";

import { Row } from "../../components/Row";
import { MarkTile } from "./MarkTile";

type HistoryRowProps = { session: MarkedSession; onPress: () => void };

export function HistoryRow({
  session: { startsAt, mark, cancelReason },
  onPress,
}: HistoryRowProps) {
  return (
    <Row
      leading={<MarkTile mark={mark} />}
      title={`${capitalize(formatDay(startsAt))} ${formatAtTime(startsAt)}`}
      subtitle={
        cancelReason === null
          ? capitalize(t(`attendance:marks.${mark}`))
          : t("session:cancelled", { reason: cancelReason })
      }
      onPress={onPress}
    />
  );
}
