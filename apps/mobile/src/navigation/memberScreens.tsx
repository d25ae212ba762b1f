import { Stack } from "./navigators";

export const memberScreens = <Stack.Group>{null}</Stack.Group>;
