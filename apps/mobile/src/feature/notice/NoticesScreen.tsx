import Megaphone from "lucide-react-native/icons/megaphone";
import PenLine from "lucide-react-native/icons/pen-line";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ListScreen } from "../../components/ListScreen";
import type { ScreenProps } from "../../navigation/routes";
import { ActivityName } from "../activity/ActivityName";
import { PushOffer } from "../notification/PushOffer";
import { NoticeCard } from "./NoticeCard";
import { useNoticeList } from "./useNoticeList";
import { useNoticeMenu } from "./useNoticeMenu";

export function NoticesScreen({ route, navigation }: ScreenProps<"Notices">) {
  const { activityId } = route.params;
  const { t } = useTranslation("notice");
  const today = useToday();
  const { query, notices, activityName, isAdministrator, canWrite } =
    useNoticeList(activityId);
  const menuOpenerFor = useNoticeMenu(activityId, isAdministrator);

  return (
    <ListScreen
      separate
      query={query}
      items={notices}
      keyOf={(notice) => notice.id}
      header={
        activityName && (
          <>
            <ActivityName name={activityName} />
            <PushOffer />
          </>
        )
      }
      renderItem={(notice) => (
        <NoticeCard
          notice={notice}
          today={today}
          onOpenMenu={menuOpenerFor(notice)}
        />
      )}
      empty={
        <EmptyState
          icon={Megaphone}
          title={t("empty.title")}
          text={t(canWrite ? "empty.administrator" : "empty.member")}
        />
      }
      floating={
        canWrite && (
          <Button
            variant="floating"
            icon={PenLine}
            label={t("write")}
            onPress={() =>
              navigation.navigate("NoticeComposer", { activityId })
            }
          />
        )
      }
    />
  );
}
