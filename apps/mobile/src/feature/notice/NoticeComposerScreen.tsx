import { NOTICE_LENGTH } from "@lednacek/types/notice";
import BellRing from "lucide-react-native/icons/bell-ring";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../components/form/SubmitButton";
import { TextField } from "../../components/form/TextField";
import { Note } from "../../components/Note";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { ActivityName } from "../activity/ActivityName";
import { useActivity } from "../activity/activityQueries";
import { useNoticeForm } from "./useNoticeForm";

export function NoticeComposerScreen({ route }: ScreenProps<"NoticeComposer">) {
  const { t } = useTranslation("notice");
  const { activityId } = route.params;
  const { data: activity } = useActivity(activityId);
  const { form, submission } = useNoticeForm(activityId);

  return (
    <Screen
      footer={
        <SubmitButton
          icon={Send}
          label={t("composer.send")}
          submission={submission}
        />
      }
    >
      {activity && <ActivityName name={activity.name} />}
      <TextField
        form={form}
        name="title"
        label={t("composer.titleLabel")}
        placeholder={t("composer.titlePlaceholder")}
        counter={NOTICE_LENGTH.title}
        autoFocus
        next="body"
      />
      <TextField
        form={form}
        name="body"
        label={t("composer.bodyLabel")}
        placeholder={t("composer.bodyPlaceholder")}
        counter={NOTICE_LENGTH.body}
        multiline
      />
      <Note icon={BellRing} text={t("composer.oneWay")} />
    </Screen>
  );
}
