import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showFailure } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useSubscribe, useUnsubscribe } from "./calendarQueries";

export type Subscription = ReturnType<typeof useSubscription>;

export function useSubscription(activityId: string) {
  const { t } = useTranslation("calendar");
  const { dialogs, links, share } = useDevice();
  const subscribe = useSubscribe(activityId);
  const unsubscribe = useUnsubscribe(activityId);
  // Android comes with no app that opens a subscription, though the user may have added one.
  const [canOpen, setCanOpen] = useState(true);

  // An https address would be imported once; webcal asks the calendar app to keep following it.
  const openInCalendar = (url: string) =>
    links
      .open(url.replace(/^https?:/, "webcal:"))
      .catch(() => setCanOpen(false));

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
    canOpen,
    openInCalendar,
    shareAddress: (url: string) => share.text(url).catch(showFailure),
    end,
    isEnding: unsubscribe.isPending,
  };
}
