import { isAccountShared } from "@bideworth/domain/sharing";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ACCOUNTS_RESOURCE } from "../../services/accountService";
import { createShare, deleteShare, saveSharedAccounts } from "../../services/shareService";
import { toggleItem } from "../../utils/lists";
import { parseEmail } from "../../utils/parseEmail";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import useDisclosure from "../useDisclosure";
import useResource from "../useResource";
import useDisplayNameField from "./useDisplayNameField";

/** Invites a partner, or changes or revokes `share`. */
export default function useShareForm(share) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = useResource(ACCOUNTS_RESOURCE);
  const nameField = useDisplayNameField();
  const [emailText, setEmailText] = useState("");
  const [changedAccountIds, setChangedAccountIds] = useState(null);

  const sharedAccounts = resource.data?.accounts.filter(
    (account) => share && isAccountShared(account, share),
  );
  const accountIds = changedAccountIds ?? sharedAccounts?.map(({ id }) => id) ?? [];

  async function sendInvite() {
    const email = parseEmail(emailText);
    await nameField.saveIfNeeded();
    await createShare({ email, accountIds });
    showSuccessToast(t("sharing.form.sent", { email }));
  }

  async function saveShare() {
    if (share) await saveSharedAccounts(share.id, accountIds);
    else await sendInvite();
    navigation.goBack();
  }

  async function revokeShare() {
    await deleteShare(share.id);
    navigation.goBack();
  }

  const hasEmail = emailText.trim() !== "";
  return {
    resource,
    nameField,
    emailText,
    setEmailText,
    accountIds,
    toggleAccount: (accountId) => setChangedAccountIds(toggleItem(accountIds, accountId)),
    canSave: Boolean(resource.data) && (Boolean(share) || (hasEmail && nameField.isComplete)),
    saveAction: useAction(saveShare, { hasInlineError: true }),
    revokeAction: useAction(revokeShare),
    revokeDisclosure: useDisclosure(),
    backGuard: useBackGuard({ isDirty: hasEmail || changedAccountIds !== null }),
  };
}
