import type { Activity } from "@lednacek/types/activity";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { LinkField } from "../../components/LinkField";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { showFailure } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";
import type { ScreenProps } from "../../navigation/routes";
import { useActivity } from "../activity/activityQueries";
import { standingIn } from "../activity/standing";
import { InvitationCard } from "./InvitationCard";
import { useInvitation } from "./invitationQueries";
import { RenewButton } from "./RenewButton";

function Invitation({ activity, url }: { activity: Activity; url: string }) {
  const { t } = useTranslation("invitation");
  const { share } = useDevice();
  const { name } = activity;
  const shareLink = () =>
    share.text(t("message", { name, url })).catch(showFailure);

  return (
    <Screen
      footer={<Button icon={Share} label={t("share")} onPress={shareLink} />}
    >
      <InvitationCard name={name} url={url} />
      <LinkField label={t("link")} hint={t(activity.visibility)} url={url} />
      {standingIn(activity).isAdministrator && (
        <RenewButton activityId={activity.id} />
      )}
    </Screen>
  );
}

export function InvitationScreen({ route }: ScreenProps<"Invitation">) {
  const activityQuery = useActivity(route.params.activityId);
  const invitationQuery = useInvitation(route.params.activityId);

  return (
    <QueryScreen query={activityQuery}>
      {(activity) => (
        <QueryScreen query={invitationQuery}>
          {({ url }) => <Invitation activity={activity} url={url} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
