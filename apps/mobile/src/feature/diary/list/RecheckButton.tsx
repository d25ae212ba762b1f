import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { showFailure, showToast } from "../../../components/toast";
import { useRecheck } from "../diaryQueries";
import { describeRecheck } from "./describeRecheck";

export function RecheckButton() {
  const { t } = useTranslation("diary");
  const recheck = useRecheck();

  return (
    <Button
      saves
      variant="link"
      icon={RefreshCw}
      label={t("recheck.action")}
      loading={recheck.isPending}
      onPress={() =>
        recheck.mutate(undefined, {
          onSuccess: (result) => showToast(describeRecheck(result)),
          onError: showFailure,
        })
      }
    />
  );
}
