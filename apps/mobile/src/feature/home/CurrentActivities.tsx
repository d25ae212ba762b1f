import type { HomeActivity } from "@lednacek/types/home";
import { useTranslation } from "react-i18next";

import { usePragueNow } from "../../api/usePragueNow";
import { SectionTitle } from "../../components/SectionTitle";
import { ActivityCard } from "./ActivityCard";
import { soonestFirst } from "./agenda";
import { CheckInCard } from "./CheckInCard";
import { NoActivities } from "./NoActivities";

type CurrentActivitiesProps = { activities: HomeActivity[] };

export function CurrentActivities({ activities }: CurrentActivitiesProps) {
  const { t } = useTranslation("home");
  const now = usePragueNow();
  if (activities.length === 0) return <NoActivities />;

  const ordered = soonestFirst(activities);
  return (
    <>
      {ordered.map((activity) => (
        <CheckInCard key={activity.id} activity={activity} now={now} />
      ))}
      <SectionTitle title={t("mine")} />
      {ordered.map((activity) => (
        <ActivityCard key={activity.id} activity={activity} now={now} />
      ))}
    </>
  );
}
