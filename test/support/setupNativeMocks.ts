import "react-native-gesture-handler/jestSetup";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// expo-router/testing-library installs this mock, which lacks `useReducedMotion`.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));

// The Skin Picker requests the catalog when it opens, and a component test has no host.
jest.mock("@/src/api/httpClient", () => ({
  createHttpClient: () => ({
    get: (path) => Promise.reject(new Error(`GET ${path}: component tests send no requests`)),
  }),
}));
