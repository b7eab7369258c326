import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { resetStores } from "./resettableZustand";

jest.mock("zustand", () => require("./resettableZustand"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));
// The real component loads its font asynchronously, which updates state after a test has ended.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

configure({ asyncUtilTimeout: 20000 });

// A real server answers at any moment, so store updates cannot all happen inside act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes("not wrapped in act")) logError(message, ...details);
};

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});
