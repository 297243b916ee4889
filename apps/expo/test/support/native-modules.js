require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

// The library's mock never reports that the sheet has closed.
jest.mock("@gorhom/bottom-sheet", () => {
  const mock = require("@gorhom/bottom-sheet/mock");
  class BottomSheet extends mock.default {
    close() {
      this.props.onClose();
    }
  }
  return { ...mock, __esModule: true, default: BottomSheet };
});

// Nothing has a size here, and FlashList draws only the rows that fit.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));

// The router's test helper swaps in Reanimated's mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
