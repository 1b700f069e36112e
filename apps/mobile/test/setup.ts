import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// jest-expo's mock of this native module lacks its Android function.
jest.mock("expo-haptics");

// FlashList's own Jest setup is broken in 2.0.2. These sizes make it render a phone's worth of rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

configure({ asyncUtilTimeout: 5000 });

// A warning or error in the console fails the test.
let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ["warn", "error"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
