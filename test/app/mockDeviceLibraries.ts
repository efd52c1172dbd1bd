// Replaces the native libraries that the stores and screens use without a service interface.

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB" }] }));
jest.mock("expo-sqlite", () => jest.requireActual("./fakeSqlite"));
jest.mock("react-native-mmkv", () => jest.requireActual("./fakeMmkv"));
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./fakeBottomSheet"));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));
jest.mock("expo-audio", () => ({
  useAudioPlayer: () => ({}),
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 1 }),
}));
jest.mock("react-native-view-shot", () => jest.requireActual("./fakeViewShot"));

// Metro bundles the source. In the build that Jest selects, the gesture callbacks are not worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// Metro turns these into asset ids. Here each is its own path.
jest.mock("../../assets/examples/aurora.bin", () => "assets/examples/aurora.bin");
jest.mock("../../assets/examples/balloons.bin", () => "assets/examples/balloons.bin");
jest.mock("../../assets/examples/mountain-lake.bin", () => "assets/examples/mountain-lake.bin");
