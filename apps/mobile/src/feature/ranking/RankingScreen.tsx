import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { ListScreen } from "../../components/ListScreen";
import { showableData } from "../../components/QueryState";
import type { ScreenProps } from "../../navigation/routes";
import { SeasonPicker } from "../session/SeasonPicker";
import { AboutScore } from "./AboutScore";
import { OwnScoreCard } from "./OwnScoreCard";
import { RankedMember } from "./RankedMember";
import { useRanking } from "./rankingQueries";

export function RankingScreen({ route }: ScreenProps<"Ranking">) {
  const { t } = useTranslation("ranking");
  const [seasonId, setSeasonId] = useState<string>();
  const query = useRanking(route.params.activityId, seasonId);
  const ranking = showableData(query);
  const own = ranking?.rows.find((row) => row.isOwn);

  const header = ranking && (
    <>
      <SeasonPicker
        choice={ranking}
        remark={t("held", { count: ranking.sessionsHeld })}
        onChange={({ id }) => setSeasonId(id)}
      />
      {own && <OwnScoreCard score={own} place={own.place} />}
    </>
  );

  return (
    <>
      <AboutScore />
      <ListScreen
        query={query}
        header={header}
        items={ranking?.rows}
        keyOf={(row) => row.userId}
        renderItem={(row) => <RankedMember row={row} />}
        empty={
          <EmptyState
            icon={ListOrdered}
            title={t("emptyTitle")}
            text={t("emptyText")}
          />
        }
      />
    </>
  );
}
