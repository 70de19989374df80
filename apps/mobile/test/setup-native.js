/* global jest */
require("react-native-gesture-handler/jestSetup");
require("@shopify/flash-list/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// The router's test library swaps in Reanimated's mock, under which the bottom sheet crashes.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
