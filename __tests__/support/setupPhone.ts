import { Dimensions } from "react-native";

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

/* Stand-ins for the native halves of libraries. None of our own modules is mocked. */

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Without sizes, FlashList would render every row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock("react-native-svg/lib/commonjs/fabric/NativeSvgViewModule", () => ({
  default: {
    toDataURL: (_view, _options, callback) =>
      callback(jest.requireActual("./signature").SIGNATURE_PNG),
  },
}));

jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));
