import { t } from "@lednacek/i18n";
import type { DiscoverPage } from "@lednacek/types/discover";
import { View } from "react-native";

import { problemOf } from "../../api/apiProblem";
import { Button } from "../../components/Button";
import type { Loadable } from "../../components/QueryState";
import { Text } from "../../components/Text";

function summaryOf({ data, error }: Loadable<DiscoverPage>): string {
  if (error) return problemOf(error).message;
  if (!data) return t("discover:searching");
  const count = data.activities.length;
  if (count === 0) return t("discover:noneHere");
  return t(data.nextCursor ? "discover:tooMany" : "discover:inView", { count });
}

export function RegionSummary({ query }: { query: Loadable<DiscoverPage> }) {
  return (
    <View className="px-4 py-3">
      <Text variant="caption" aria-live="polite" className="text-center">
        {summaryOf(query)}
      </Text>
      {query.error && (
        <Button
          variant="link"
          label={t("retry")}
          onPress={query.refetch}
          className="-mb-3"
        />
      )}
    </View>
  );
}
