import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  AppState,
  DeviceEventEmitter,
  Platform,
  RefreshControl,
} from "react-native";

const CONTROLS = /^(button|tab|radio|checkbox|switch|link)$/;

/** Waits until a control with this name can be pressed, and presses it. */
export async function press(name: string | RegExp) {
  const control = await screen.findByRole(CONTROLS, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Replaces the text of the field with this label. */
export async function fill(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Android's back button, or the swipe on iOS. */
export async function goBack() {
  if (Platform.OS === "android") {
    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    return;
  }
  const topScreen = screen.UNSAFE_root.findAll(
    (node) => node.props.onNativeDismissCancelled,
  ).at(-1);
  await act(async () =>
    topScreen.props.onNativeDismissCancelled({
      nativeEvent: { dismissCount: 1 },
    }),
  );
}

export async function pullToRefresh() {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(() => control.props.onRefresh());
}

/** The preset's AppState only records its calls, those of listeners since removed too. */
function appStateListeners() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const isRemoved = (index) =>
    results[index].value.remove.mock.calls.length > 0;
  return calls
    .filter(([event], index) => event === "change" && !isRemoved(index))
    .map(([, listener]) => listener);
}

export async function returnFromBackground() {
  for (const state of ["background", "active"]) {
    await act(async () => {
      for (const listener of appStateListeners()) listener(state);
    });
  }
}
