import { Stack } from "./navigators";

export const activityScreens = <Stack.Group>{null}</Stack.Group>;
