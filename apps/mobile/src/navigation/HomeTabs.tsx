import { t } from "@lednacek/i18n";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Users from "lucide-react-native/icons/users";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../components/Icon";
import { ProfileScreen } from "../feature/account/ProfileScreen";
import { DiaryScreen } from "../feature/diary/list/DiaryScreen";
import { HomeScreen } from "../feature/home/HomeScreen";
import { fonts } from "../theme/fonts";
import { useColors } from "../theme/useColors";
import { Tabs } from "./navigators";

const BAR_HEIGHT = 58;

const tabs = {
  Activities: { title: t("tabs.activities"), icon: Users },
  Diary: { title: t("tabs.diary"), icon: NotebookPen },
  Profile: { title: t("tabs.profile"), icon: CircleUserRound },
};

export function HomeTabs() {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        title: tabs[route.name].title,
        headerShadowVisible: false,
        headerStyle: { height: top + BAR_HEIGHT },
        headerTitleAlign: "left",
        headerTitleAllowFontScaling: false,
        headerTitleStyle: { fontFamily: fonts.bold, fontSize: 30 },
        headerRightContainerStyle: { paddingRight: 4 },
        // iOS would otherwise hear the label with English words around it.
        tabBarAccessibilityLabel: tabs[route.name].title,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: {
          height: bottom + BAR_HEIGHT,
          backgroundColor: colors.surface,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={tabs[route.name].icon}
            tone={focused ? "brand" : "muted"}
            size={24}
          />
        ),
      })}
    >
      <Tabs.Screen name="Activities" component={HomeScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
