import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { SubmitButton } from "../../components/form/SubmitButton";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { SectionTitle } from "../../components/SectionTitle";
import { useUser } from "../auth/authQueries";
import { useOwnedActivities } from "./accountQueries";
import { DiaryExportOffer } from "./DiaryExportOffer";
import { OwnedActivityCard } from "./OwnedActivityCard";
import { useAccountDeletion } from "./useAccountDeletion";

export function DeleteAccountScreen() {
  const { t } = useTranslation("account");
  const isActive = useUser()?.status === "active";
  const owned = useOwnedActivities();
  const submission = useAccountDeletion(owned.data);
  const footer = (
    <SubmitButton
      variant="danger"
      label={t("deletion.submit")}
      submission={submission}
    />
  );

  return (
    <QueryScreen query={owned}>
      {(activities) => (
        <Screen refreshes={owned} footer={footer}>
          <EmptyState
            compact
            tone="danger"
            icon={Trash}
            title={t("deletion.heading")}
            text={t("deletion.whatGoes")}
          />
          {isActive && <DiaryExportOffer />}
          {activities.length > 0 && (
            <SectionTitle title={t("deletion.owned")} />
          )}
          {activities.map((activity) => (
            <OwnedActivityCard key={activity.id} activity={activity} />
          ))}
        </Screen>
      )}
    </QueryScreen>
  );
}
