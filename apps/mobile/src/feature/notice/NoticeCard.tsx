import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { formatDayAndTime } from "@lednacek/i18n/formatDate";
import type { Notice } from "@lednacek/types/notice";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";

type NoticeCardProps = {
  notice: Notice;
  today: CalendarDate;
  onOpenMenu: (() => void) | undefined;
};

export function NoticeCard({ notice, today, onOpenMenu }: NoticeCardProps) {
  const { t } = useTranslation("notice");
  const { title, authorName } = notice;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {authorName ? (
          <Avatar name={authorName} />
        ) : (
          <IconTile icon={Megaphone} tone="muted" />
        )}
        <View className="flex-1">
          <Text variant="label">{authorName ?? t("unknownAuthor")}</Text>
          <Text variant="caption" tone="muted">
            {formatDayAndTime(notice.sentAt, today)}
          </Text>
        </View>
        {onOpenMenu && (
          <IconButton
            icon={Ellipsis}
            tone="muted"
            label={t("options", { title })}
            onPress={onOpenMenu}
            className="-mx-3 -my-1"
          />
        )}
      </View>
      <View className="gap-1">
        <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="lead" weight="bold" className="shrink">
            {title}
          </Text>
          {notice.unread && <Badge tone="attention" label={t("unread")} />}
        </View>
        <Text selectable>{notice.body}</Text>
      </View>
    </Card>
  );
}
