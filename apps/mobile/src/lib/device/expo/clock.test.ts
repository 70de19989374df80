import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import { createExpoClock } from "./clock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.mock("react-native", () => ({ AppState: { addEventListener: jest.fn() } }));

const travelTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
const become = (state) => AppState.addEventListener.mock.lastCall[1](state);

let clock;
beforeEach(() => {
  jest.clearAllMocks();
  travelTo("Asia/Riyadh");
  clock = createExpoClock();
});

test("asking for the zone costs no native call", () => {
  expect([clock.zone(), clock.zone()]).toEqual(["Asia/Riyadh", "Asia/Riyadh"]);
  expect(getCalendars).toHaveBeenCalledTimes(1);
});

test("listeners hear of an opening only, and already see the new zone", () => {
  const seen = [];
  clock.onOpening(() => seen.push(clock.zone()));
  become("background");
  travelTo("Europe/London");
  become("active");
  expect(seen).toEqual(["Europe/London"]);
});

test("the zone still follows after the last listener has left", () => {
  const listener = jest.fn();
  clock.onOpening(listener)();
  travelTo("Africa/Cairo");
  become("active");
  expect(listener).not.toHaveBeenCalled();
  expect(clock.zone()).toBe("Africa/Cairo");
});
