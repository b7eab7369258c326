import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { pressButton, pressElement } from "./interactions";

export function linkBank(app, { userId }, institutionId) {
  return app.backend.callFunction("@bideworth/dev-backend/seed/linkFakeBank.js", "linkFakeBank", {
    userId,
    institutionId,
  });
}

/** Pulls down the screen in front. */
export function pullToRefresh() {
  return act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

export async function addAccount({ client }, fields) {
  const { data } = await client.post("/accounts", { type: "savings", currency: "GBP", ...fields });
  return data.id;
}

/** Sam shares Thames Bank's Everyday account, of £8,412.60, with Alex, who has £111.00. */
export async function createPartnerShare(app) {
  const owner = await app.backend.createMember({ displayName: "Sam Rivera" });
  const viewer = await app.backend.createMember({ displayName: "Alex Morgan" });
  await linkBank(app, owner, "thames");
  await addAccount(viewer, { name: "Rainy day", balance: "111" });
  const [account] = (await owner.client.get("/accounts")).data.accounts;
  const { data: share } = await owner.client.post("/partner-shares", {
    email: viewer.email,
    accountIds: [account.id],
  });
  await viewer.client.post(`/partner-shares/${share.id}/accept`);
  return { owner, viewer, shareId: share.id };
}

export async function chooseShowing(name) {
  await pressButton(/^Showing/);
  await pressElement("radio", name);
}
