import { useTranslation } from "react-i18next";
import EmailField from "../../components/auth/EmailField";
import { ACCOUNT_TILES, describeAccountSource } from "../../components/money/accountAppearance";
import DisplayNameField from "../../components/sharing/DisplayNameField";
import Button from "../../components/ui/Button";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import ErrorText from "../../components/ui/ErrorText";
import LinkButton from "../../components/ui/LinkButton";
import OptionCard from "../../components/ui/OptionCard";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import Text from "../../components/ui/Text";
import useShareForm from "../../hooks/sharing/useShareForm";

const EMAIL_ERROR_CODES = ["email_invalid", "share_exists", "share_with_self"];

export default function ShareFormScreen({ route }) {
  const { t } = useTranslation();
  const share = route.params?.share;
  const partnerName = share?.viewerName ?? share?.invitedEmail;
  const form = useShareForm(share);
  const { saveAction } = form;
  const isEmailError = EMAIL_ERROR_CODES.includes(saveAction.error?.code);

  return (
    <Screen
      title={t(share ? "sharing.form.editTitle" : "sharing.form.inviteTitle")}
      subtitle={partnerName}
      backGuard={form.backGuard}
      footer={
        <>
          {!isEmailError && <ErrorText text={saveAction.errorText} isCentered />}
          <Button
            label={t(share ? "common.save" : "sharing.form.send")}
            disabled={!form.canSave}
            isLoading={saveAction.isPending}
            onPress={saveAction.runAction}
          />
          {share && (
            <LinkButton label={t("sharing.form.stop")} onPress={form.revokeDisclosure.onOpen} />
          )}
        </>
      }
    >
      {!share && (
        <>
          <DisplayNameField field={form.nameField} />
          <EmailField
            label={t("sharing.form.email")}
            autoComplete="off"
            errorText={isEmailError ? saveAction.errorText : null}
            value={form.emailText}
            onChangeText={form.setEmailText}
          />
        </>
      )}
      <SectionTitle title={t("sharing.form.accounts")} />
      <ResourceView resource={form.resource}>
        {({ accounts }) => (
          <>
            <Text variant="detail">
              {t(accounts.length > 0 ? "sharing.form.note" : "sharing.form.noAccounts")}
            </Text>
            {accounts.map((account) => (
              <OptionCard
                key={account.id}
                role="checkbox"
                {...ACCOUNT_TILES[account.type]}
                title={account.name}
                detail={describeAccountSource(t, account)}
                isSelected={form.accountIds.includes(account.id)}
                onPress={() => form.toggleAccount(account.id)}
              />
            ))}
          </>
        )}
      </ResourceView>
      <ConfirmSheet
        disclosure={form.revokeDisclosure}
        title={t("sharing.form.stopTitle", { name: partnerName })}
        text={t("sharing.form.stopText")}
        confirmLabel={t("sharing.form.stopConfirm")}
        isDestructive
        isPending={form.revokeAction.isPending}
        onConfirm={form.revokeAction.runAction}
      />
    </Screen>
  );
}
