import { mayDecideListing } from "@lednacek/domain/listing";
import { VISIBILITIES } from "@lednacek/domain/vocabulary";
import type { Activity } from "@lednacek/types/activity";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";
import { ChoiceField } from "../../components/form/ChoiceField";
import { SwitchField } from "../../components/form/SwitchField";
import { Note } from "../../components/Note";
import { useUser } from "../auth/authQueries";
import type { ActivityForm } from "./useActivityForm";

type AccessFieldsProps = { form: ActivityForm; activity: Activity | undefined };

export function AccessFields({ form, activity }: AccessFieldsProps) {
  const { t } = useTranslation("activity");
  const user = useUser();
  const today = useToday();
  const role = activity?.membership?.role ?? "owner";
  const mayList = user && mayDecideListing({ ...user, role }, today);

  return (
    <>
      <ChoiceField
        form={form}
        name="visibility"
        label={t("editor.visibility")}
        variant="list"
        options={VISIBILITIES.map((value) => ({
          value,
          label: t(`visibility.${value}`),
          description: t(`editor.${value}`),
        }))}
      />
      {mayList ? (
        <SwitchField
          form={form}
          name="listed"
          label={t("editor.listed")}
          hint={t("editor.listedHint")}
        />
      ) : (
        <Note
          tone="muted"
          icon={Lock}
          title={activity?.listed ? undefined : t("detail.unlisted")}
          text={t("refusal.listingLocked")}
        />
      )}
    </>
  );
}
