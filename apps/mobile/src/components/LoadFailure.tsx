import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { problemOf } from "../api/apiProblem";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type LoadFailureProps = {
  error: unknown;
  onRetry: () => void;
  children?: ReactNode;
};

export function LoadFailure({ error, onRetry, children }: LoadFailureProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CloudOff}
      tone="muted"
      title={t("loadFailed")}
      text={problemOf(error).message}
    >
      <Button
        variant="secondary"
        icon={RotateCw}
        label={t("retry")}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}
