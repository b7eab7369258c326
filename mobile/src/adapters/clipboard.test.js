import { setStringAsync } from "expo-clipboard";
import { clipboard } from "./clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

test("copyText writes to the system clipboard", async () => {
  await clipboard.copyText("JBSWY3DP");
  expect(setStringAsync).toHaveBeenCalledWith("JBSWY3DP");
});
