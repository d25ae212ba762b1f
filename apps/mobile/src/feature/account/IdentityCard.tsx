import { formatDate } from "@lednacek/i18n/formatDate";
import type { User } from "@lednacek/types/user";
import { useNavigation } from "@react-navigation/native";
import Cake from "lucide-react-native/icons/cake";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Text } from "../../components/Text";
import { useIsNarrow } from "../../theme/useIsNarrow";

export function IdentityCard({ user }: { user: User }) {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();

  return (
    <RowGroup>
      <View className="flex-row items-center gap-4 p-4">
        {!isNarrow && <Avatar name={user.displayName} large />}
        <View className="flex-1">
          <Text variant="heading">{user.displayName}</Text>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email}
          </Text>
        </View>
      </View>
      <Row
        icon={Cake}
        title={t("profile.birthDate")}
        value={formatDate(user.birthDate)}
      />
      <Row
        icon={Pencil}
        title={t("profile.editName")}
        onPress={() => navigation.navigate("EditName")}
      />
    </RowGroup>
  );
}
