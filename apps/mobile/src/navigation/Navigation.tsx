import { NavigationContainer } from "@react-navigation/native";

import { CrashBoundary } from "../feature/account/CrashBoundary";
import { InvitationLinks } from "../feature/invitation/InvitationLinks";
import { PushListener } from "../feature/notification/PushListener";
import { RootStack } from "./RootStack";
import { useNavigationTheme } from "./useNavigationTheme";

export function Navigation() {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme}>
      <CrashBoundary>
        <RootStack />
      </CrashBoundary>
      <InvitationLinks />
      <PushListener />
    </NavigationContainer>
  );
}
