import { openAuthSessionAsync } from "expo-web-browser";
import { fetchSubscription, requestCheckout } from "../services/planService";
import { billing } from "./billing";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("../services/planService");

const CHECKOUT_URL = "https://shop.example/pay?reference=signed";
const TRIAL = { plan: "starter", period: null, source: "trial", status: "active" };
const PURCHASED = { plan: "starter", period: "yearly", source: "web", status: "active" };

beforeEach(() => {
  jest.useFakeTimers();
  requestCheckout.mockResolvedValue({ url: CHECKOUT_URL });
  fetchSubscription.mockReset().mockResolvedValue(TRIAL);
});

afterEach(() => jest.useRealTimers());

function setCheckoutResult(result) {
  openAuthSessionAsync.mockResolvedValue({
    type: "success",
    url: `bideworth://checkout?result=${result}`,
  });
}

async function purchaseStarter() {
  const [subscription] = await Promise.all([
    billing.purchase("starter", "yearly"),
    jest.runAllTimersAsync(),
  ]);
  return subscription;
}

test("purchase opens the server's checkout address", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  await purchaseStarter();
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(CHECKOUT_URL, "bideworth://checkout");
});

test("purchase waits through a failed request until the server has the plan", async () => {
  setCheckoutResult("paid");
  fetchSubscription
    .mockResolvedValueOnce(TRIAL)
    .mockRejectedValueOnce({ code: "offline" })
    .mockResolvedValue(PURCHASED);
  expect(await purchaseStarter()).toBe(PURCHASED);
});

test("purchase times out when the server never records the plan", async () => {
  setCheckoutResult("paid");
  await expect(purchaseStarter()).rejects.toMatchObject({ code: "purchase_timeout" });
});

test("purchase rejects when the payment is refused", async () => {
  setCheckoutResult("refused");
  await expect(purchaseStarter()).rejects.toMatchObject({ code: "purchase_refused" });
});

test("purchase resolves with null when the browser is closed without paying", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  expect(await purchaseStarter()).toBeNull();
});

test("purchase succeeds when the browser is closed after paying", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  fetchSubscription.mockResolvedValue(PURCHASED);
  expect(await purchaseStarter()).toBe(PURCHASED);
});
