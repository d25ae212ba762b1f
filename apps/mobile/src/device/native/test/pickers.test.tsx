import { i18n } from "@lednacek/i18n";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import { PickerSheet } from "../PickerSheet";
import { pickDate, pickTime } from "../pickers";
import { runningOn } from "./runningOn";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const question = { title: "Začátek", value: "2027-01-09" };

describe("on Android", () => {
  const user = (action) =>
    DateTimePickerAndroid.open.mockImplementation(action);

  beforeEach(() => runningOn("android"));

  it("gives the picked day as the phone's calendar shows it", async () => {
    user((dialog) => dialog.onValueChange({}, new Date(2027, 1, 3, 0, 10)));

    expect(await pickDate(question)).toBe("2027-02-03");
  });

  it("gives back an untouched time unchanged", async () => {
    user((dialog) => dialog.onValueChange({}, dialog.value));

    expect(await pickTime({ title: "Začátek", value: "02:30" })).toBe("02:30");
  });

  it("reaches back before 1970 when only a last day is given", () => {
    pickDate({ ...question, max: "2027-01-09" });

    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.minimumDate.getFullYear()).toBe(1900);
  });

  it("opens on the list of years for a distant date", () => {
    pickDate({ ...question, yearFirst: true });

    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.startOnYearSelection).toBe(true);
  });

  it("gives nothing when the dialog is dismissed", async () => {
    user((dialog) => dialog.onDismiss());

    expect(await pickDate(question)).toBeNull();
  });
});

describe("on iOS", () => {
  function openSheet() {
    runningOn("ios");
    render(
      <I18nextProvider i18n={i18n}>
        <PickerSheet />
      </I18nextProvider>,
    );
    const sheet = {};
    act(() => {
      sheet.answer = pickDate(question);
    });
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      "valueChange",
      {},
      new Date(2027, 1, 3),
    );
    return sheet;
  }

  it("gives the picked day once the user is done", async () => {
    const { answer } = openSheet();

    fireEvent.press(screen.getByRole("button", { name: "Hotovo" }));

    expect(await answer).toBe("2027-02-03");
  });

  it("gives nothing when the sheet is closed", async () => {
    const { answer } = openSheet();

    fireEvent.press(screen.getByRole("button", { name: "Zavřít" }));

    expect(await answer).toBeNull();
  });
});
