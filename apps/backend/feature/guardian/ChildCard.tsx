import { t } from "@lednacek/i18n";
import { formatDate } from "@lednacek/i18n/formatDate";

import type { UserRow } from "../account/userRepository";

export function ChildCard({ child }: { child: UserRow }) {
  return (
    <div class="card">
      <h2>{child.displayName}</h2>
      <div class="muted">{child.email}</div>
      <div class="muted">
        {t("guardian:born", { date: formatDate(child.birthDate) })}
      </div>
    </div>
  );
}
