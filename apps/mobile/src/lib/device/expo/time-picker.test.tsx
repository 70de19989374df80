import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { expoTimePicker } from "./time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const android = Platform.OS === "android";
const onChange = jest.fn();
const onCancel = jest.fn();
const asked = () => (android ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
const picker = (props) => (
  <expoTimePicker.View
    value="20:05"
    label="الوقت"
    language="ar"
    dark
    onChange={onChange}
    onCancel={onCancel}
    {...props}
  />
);

beforeEach(() => jest.clearAllMocks());

test("only Android brings its own dialog", () => {
  expect(expoTimePicker.hasOwnDialog).toBe(android);
});

test("times go in and come out in UTC, so that no zone can shift them", async () => {
  await render(picker());
  const { mode, value, timeZoneName, onValueChange } = asked();
  expect([mode, timeZoneName]).toEqual(["time", "UTC"]);
  expect([value.getUTCHours(), value.getUTCMinutes()]).toEqual([20, 5]);

  onValueChange({}, new Date(new Date(value).setUTCHours(0, 30)));
  expect(onChange.mock.calls).toEqual([["00:30"]]);
});

if (android) {
  test("a new render leaves the dialog alone, and the answer goes to its callback", async () => {
    const latest = jest.fn();
    const { rerender, unmount } = await render(picker());
    await rerender(picker({ onChange: latest }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

    asked().onValueChange({}, asked().value);
    expect(latest).toHaveBeenCalledWith("20:05");
    await unmount();
    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([["time"]]);
  });

  test.each(["onDismiss", "onError"])("%s cancels", async (event) => {
    await render(picker());
    asked()[event]();
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  test("the wheel is named, and follows the app's language and theme", async () => {
    await render(picker());
    expect(asked()).toMatchObject({
      display: "spinner",
      accessibilityLabel: "الوقت",
      locale: "ar",
      themeVariant: "dark",
    });
  });
}
