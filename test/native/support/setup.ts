import "react-native-gesture-handler/jestSetup";
import "@shopify/react-native-skia/jestSetup";
import "react-native-unistyles/mocks";
import "@/ui/theme/configure";
import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

// The test renderer has no layout, so FlashList is told the sizes that it would measure.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// The test renderer has no native view handles either.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
configure({ asyncUtilTimeout: 10_000 });
