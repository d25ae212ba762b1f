import { t } from "@lednacek/i18n";
import { formatDate } from "@lednacek/i18n/formatDate";

import type { UserRow } from "../account/userRepository";

export function ChildCard({ child }: { child: UserRow }) {
  return (
    <div class="card">
      <h2>{child.displayName}</h2>
      <small>{child.email}</small>
      <small>{t("guardian:born", { date: formatDate(child.birthDate) })}</small>
    </div>
  );
}
