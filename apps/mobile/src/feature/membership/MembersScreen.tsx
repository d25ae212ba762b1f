import SearchX from "lucide-react-native/icons/search-x";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../../components/EmptyState";
import { SearchInput } from "../../components/form/SearchInput";
import { HeaderButtons } from "../../components/HeaderButtons";
import { IconButton } from "../../components/IconButton";
import { ListScreen } from "../../components/ListScreen";
import { Note } from "../../components/Note";
import { showableData } from "../../components/QueryState";
import type { ScreenProps } from "../../navigation/routes";
import { ActivityName } from "../activity/ActivityName";
import { useUser } from "../auth/authQueries";
import { MemberRow } from "./MemberRow";
import { RequestRow } from "./RequestRow";
import { useMemberList } from "./useMemberList";
import { useMemberMenu } from "./useMemberMenu";

export function MembersScreen({ route, navigation }: ScreenProps<"Members">) {
  const { activityId } = route.params;
  const { t } = useTranslation("membership");
  const { query, people, search, setSearch } = useMemberList(activityId);
  const list = showableData(query);
  const menuOpenerFor = useMemberMenu(activityId, list);
  const ownId = useUser()?.id;
  const canInvite = list?.archived === false;
  const isAlone = search === "" && people?.length === 1;
  const invite = {
    label: t("invite"),
    onPress: () => navigation.navigate("Invitation", { activityId }),
  };

  const header = list && (
    <>
      <ActivityName name={list.activityName} />
      {isAlone && canInvite && (
        <Note tone="brand" icon={UserPlus} text={t("alone")} action={invite} />
      )}
      {!isAlone && (
        <SearchInput
          label={t("search")}
          placeholder={t("search")}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </>
  );

  return (
    <>
      <HeaderButtons>
        {canInvite && <IconButton icon={UserPlus} {...invite} />}
      </HeaderButtons>
      <ListScreen
        query={query}
        items={people}
        keyOf={({ person }) => person.userId}
        sectionOf={({ section }) => section}
        header={header}
        renderItem={({ person }) =>
          "role" in person ? (
            <MemberRow
              member={person}
              isOwn={person.userId === ownId}
              onPress={menuOpenerFor(person)}
            />
          ) : (
            <RequestRow
              key={person.userId}
              activityId={activityId}
              request={person}
            />
          )
        }
        empty={
          // The wrapper keeps it at the top, where the keyboard does not cover it.
          <View>
            <EmptyState
              icon={SearchX}
              tone="muted"
              title={t("noMatch.title")}
              text={t("noMatch.text")}
            />
          </View>
        }
      />
    </>
  );
}
