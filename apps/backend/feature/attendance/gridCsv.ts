import { type Mark, scoreOf } from "@lednacek/domain/consistency";
import { type Cell, toDelimitedText } from "@lednacek/domain/delimitedText";
import { toPragueTime } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";

import type { SessionRow } from "../session/sessionRepository";
import type { MarkedMember } from "./readRegister";

const HEADINGS = [
  t("attendance:file.member"),
  t("attendance:file.membership"),
  t("attendance:file.attended"),
  t("attendance:file.recorded"),
  t("attendance:file.held"),
];

// Ones and zeros, so that a spreadsheet can add them up.
const CELLS: Record<Mark, Cell> = {
  checkIn: 1,
  administrator: 1,
  missed: 0,
  cancelled: t("attendance:marks.cancelled"),
  uncounted: null,
};

function toRecord({ displayName, state, marks }: MarkedMember): Cell[] {
  const { attended, held } = scoreOf(marks);
  const recorded = marks.filter((mark) => mark === "administrator").length;
  const membership =
    state === "active"
      ? t("attendance:file.current")
      : t("attendance:file.former");
  return [
    displayName,
    membership,
    attended,
    recorded,
    held,
    ...marks.map((mark) => CELLS[mark]),
  ];
}

export function toGridCsv(
  sessions: SessionRow[],
  members: MarkedMember[],
): string {
  const starts = sessions.map((session) => toPragueTime(session.startsAt));
  return toDelimitedText(
    [[...HEADINGS, ...starts], ...members.map(toRecord)],
    ",",
  );
}
