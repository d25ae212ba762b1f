import type { SessionMember } from "@lednacek/types/session";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { showFailure, showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import { useSetPresence } from "./sessionQueries";

type CorrectionButtonProps = { sessionId: string; member: SessionMember };

export function CorrectionButton({ sessionId, member }: CorrectionButtonProps) {
  const { t } = useTranslation("session");
  const { dialogs } = useDevice();
  const { userId, displayName: name, presence } = member;
  // A promise reports its failure even if this row has scrolled away meanwhile.
  const { mutateAsync: setPresence, isPending } = useSetPresence(
    sessionId,
    userId,
  );

  function record(): void {
    setPresence(true).then(
      () => showToast(t("presence.saved", { name })),
      showFailure,
    );
  }

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("presence.removeTitle"),
      message: t("presence.removeText", { name }),
      confirmLabel: t("presence.remove"),
      destructive: true,
    });
    if (isConfirmed) await setPresence(false).catch(showFailure);
  }

  if (presence) {
    return (
      <IconButton
        saves
        icon={X}
        tone="muted"
        label={t("presence.removeFor", { name })}
        disabled={isPending}
        onPress={confirmAndRemove}
        className="-my-2 -mr-3"
      />
    );
  }
  return (
    <Button
      saves
      variant="link"
      label={t("presence.record")}
      spokenLabel={t("presence.recordFor", { name })}
      loading={isPending}
      onPress={record}
      className="-my-2 -mr-3 px-3"
    />
  );
}
