import { create } from "zustand";

/** `partner` is the `{ id, name }` chosen under Showing, or null for the member's own money. */
export const useMoneyScopeStore = create(() => ({ partner: null, ownerFilter: undefined }));

export function selectPartner(partner) {
  useMoneyScopeStore.setState({ partner, ownerFilter: undefined });
}

export function selectOwnerFilter(ownerFilter) {
  useMoneyScopeStore.setState({ ownerFilter });
}

export function clearOwnerFilter() {
  selectOwnerFilter(undefined);
}
