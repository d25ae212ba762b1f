import { zodResolver } from "@hookform/resolvers/zod";
import { noticeSchema } from "@lednacek/types/notice";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useSendNotice } from "./noticeQueries";

export function useNoticeForm(activityId: string) {
  const { t } = useTranslation("notice");
  const navigation = useNavigation();
  const sendNotice = useSendNotice(activityId);
  const [id] = useState(useDevice().randomUuid);
  const form = useForm({
    resolver: zodResolver(noticeSchema),
    defaultValues: { id, title: "", body: "" },
  });
  useLeaveGuard(form);

  const submission = useSubmit(form, async (notice) => {
    await sendNotice.mutateAsync(notice);
    showToast(t("composer.sent"));
    navigation.goBack();
  });

  return { form, submission };
}
