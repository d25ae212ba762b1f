import { formatDayAndTime } from "@lednacek/i18n/formatDate";
import type { JoinRequest } from "@lednacek/types/membership";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../api/useToday";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Note } from "../../components/Note";
import { Row } from "../../components/Row";
import { useRequestDecision } from "./useRequestDecision";

type RequestRowProps = { activityId: string; request: JoinRequest };

export function RequestRow({ activityId, request }: RequestRowProps) {
  const { t } = useTranslation("membership");
  const today = useToday();
  const { approve, reject, underWay } = useRequestDecision(activityId, request);
  const name = request.displayName;

  return (
    <View>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatDayAndTime(request.requestedAt, today)}
      />
      <View className="gap-3 px-4 pb-4">
        {request.turnedAwayBefore && (
          <Note tone="attention" text={t("turnedAwayBefore")} />
        )}
        <View className="flex-row flex-wrap gap-3">
          <Button
            saves
            variant="secondary"
            label={t("reject.label")}
            spokenLabel={t("reject.spoken", { name })}
            loading={underWay === "reject"}
            disabled={underWay === "approve"}
            onPress={reject}
            className="grow"
          />
          <Button
            saves
            label={t("approve.label")}
            spokenLabel={t("approve.spoken", { name })}
            loading={underWay === "approve"}
            disabled={underWay === "reject"}
            onPress={approve}
            className="grow"
          />
        </View>
      </View>
    </View>
  );
}
