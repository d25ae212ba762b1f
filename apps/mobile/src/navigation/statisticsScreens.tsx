import { Stack } from "./navigators";

export const statisticsScreens = <Stack.Group>{null}</Stack.Group>;
