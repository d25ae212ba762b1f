import { useTranslation } from "react-i18next";

import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionTitle } from "../../components/SectionTitle";
import { useUserQuery } from "../auth/authQueries";
import { GuardianCard } from "../guardian/GuardianCard";
import { LegalRows } from "../legal/LegalRows";
import { ExitRows } from "./ExitRows";
import { IdentityCard } from "./IdentityCard";
import { NotificationSettings } from "./NotificationSettings";

export function ProfileScreen() {
  const { t } = useTranslation("account");
  const userQuery = useUserQuery();

  return (
    <Screen refreshes={userQuery}>
      <QueryState query={userQuery}>
        {(user) => (
          <>
            <IdentityCard user={user} />
            <GuardianCard user={user} />
            <SectionTitle title={t("profile.notifications")} />
            <NotificationSettings user={user} />
            <SectionTitle title={t("profile.about")} />
            <LegalRows />
            <SectionTitle title={t("profile.account")} />
            <ExitRows />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
