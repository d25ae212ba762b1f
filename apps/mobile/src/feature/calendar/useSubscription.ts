import { useTranslation } from "react-i18next";

import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useSubscribe, useUnsubscribe } from "./calendarQueries";

export function useSubscription(activityId: string) {
  const { t } = useTranslation("calendar");
  const { dialogs, links, share } = useDevice();
  const subscribe = useSubscribe(activityId);
  const unsubscribe = useUnsubscribe(activityId);

  // An https address would be imported once; webcal asks the calendar app to keep following it.
  const openInCalendar = (url: string) =>
    links
      .open(url.replace(/^https?:/, "webcal:"))
      .catch(() => showToast(t("subscription.cannotOpen")));

  function start(): void {
    subscribe.mutate(undefined, {
      onSuccess: ({ url }) => openInCalendar(url),
      onError: showFailure,
    });
  }

  async function end(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("subscription.endTitle"),
      message: t("subscription.endMessage"),
      confirmLabel: t("subscription.end"),
      cancelLabel: t("subscription.keep"),
      destructive: true,
    });
    if (isConfirmed) unsubscribe.mutate(undefined, { onError: showFailure });
  }

  return {
    start,
    isStarting: subscribe.isPending,
    openInCalendar,
    shareAddress: (url: string) => share.text(url).catch(showFailure),
    end,
    isEnding: unsubscribe.isPending,
  };
}
