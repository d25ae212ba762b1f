import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "../../components/Button";
import type { ScreenProps } from "../../navigation/routes";
import type { OutcomeProps } from "./OutcomeText";
import type { Outcome } from "./useCheckIn";

type OutcomeActionsProps = OutcomeProps & {
  onRetry: () => void;
  onOpenSettings: () => void;
};

export function OutcomeActions({
  state,
  activity,
  session,
  onRetry,
  onOpenSettings,
}: OutcomeActionsProps) {
  const { t } = useTranslation(["checkIn", "common"]);
  const navigation = useNavigation<ScreenProps<"CheckIn">["navigation"]>();

  const done = { label: t("common:done"), onPress: navigation.goBack };
  const retry = { label: t("common:retry"), onPress: onRetry, saves: true };
  const settings = { label: t("common:openSettings"), onPress: onOpenSettings };
  const diary = session && {
    label: t("fillDiary"),
    onPress: () => navigation.replace("EntryEditor", { sessionId: session.id }),
  };
  const place = session && {
    label: t("showPlace"),
    onPress: () => navigation.popTo("Session", { sessionId: session.id }),
  };
  const afterSuccess = [
    done,
    activity?.kind === "coldWater" ? diary : undefined,
  ];

  const actions: Record<Outcome, (ButtonProps | undefined)[]> = {
    checking: [],
    confirmed: afterSuccess,
    alreadyConfirmed: afterSuccess,
    tooFar: [retry, place],
    noSessionNow: [done],
    denied: [settings, retry],
    approximate: [settings, retry],
    servicesOff: [retry],
    timedOut: [retry],
    offline: [retry],
    failed: [retry],
  };
  const [main, other] = actions[state.outcome];

  return (
    <>
      {main && <Button variant="onDeep" {...main} />}
      {other && <Button variant="quietOnDeep" {...other} />}
    </>
  );
}
