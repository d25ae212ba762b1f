import { zodResolver } from "@hookform/resolvers/zod";
import { reportSchema } from "@lednacek/types/report";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { showToast } from "../../components/toast";
import type { Routes } from "../../navigation/routes";
import { useSendReport } from "./reportQueries";

export function useReportForm({
  activityId,
  subject,
  subjectId,
  invitation,
}: Routes["Report"]) {
  const { t } = useTranslation("report");
  const navigation = useNavigation();
  const sendReport = useSendReport(activityId);
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: {
      subject,
      subjectId,
      invitation,
      reason: undefined,
      details: "",
    },
  });
  useLeaveGuard(form);

  const submission = useSubmit(form, async (report) => {
    await sendReport.mutateAsync(report);
    showToast(t("sent"));
    navigation.goBack();
  });

  return { form, submission };
}
