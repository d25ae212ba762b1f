import type { HomeActivity } from "@lednacek/types/home";
import { useNavigation } from "@react-navigation/native";
import { Pressable } from "react-native";

import { Card } from "../../components/Card";
import { ActivityHeadline } from "./ActivityHeadline";
import { ActivityNews } from "./ActivityNews";
import { OrganizerPrompts } from "./OrganizerPrompts";
import { RecentAttendance } from "./RecentAttendance";

type ActivityCardProps = { activity: HomeActivity; now: string };

export function ActivityCard({ activity, now }: ActivityCardProps) {
  const navigation = useNavigation();

  return (
    <Card variant="flush">
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate("Activity", { activityId: activity.id })
        }
        className="gap-3 p-4 active:bg-sunken"
      >
        <ActivityHeadline activity={activity} now={now} />
        <ActivityNews activity={activity} now={now} />
        {activity.score.held > 0 && <RecentAttendance activity={activity} />}
      </Pressable>
      {activity.role !== "member" && <OrganizerPrompts activity={activity} />}
    </Card>
  );
}
