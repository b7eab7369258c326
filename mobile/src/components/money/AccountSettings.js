import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useAccountSettings from "../../hooks/money/useAccountSettings";
import Card from "../ui/Card";
import ConfirmSheet from "../ui/ConfirmSheet";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";
import SwitchRow from "../ui/SwitchRow";
import OwnerPicker from "./OwnerPicker";

/** The owner's controls for one account. `property` is set for a property and for its mortgage. */
export default function AccountSettings({ account, property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changeAction, undoMergeAction, deleteAction, deleteDisclosure } = useAccountSettings(
    account.id,
  );
  const isProperty = account.type === "property";
  const amountStepId = isProperty ? "value" : "mortgage";

  return (
    <>
      <SectionTitle title={t("money.account.settings")} />
      <OwnerPicker owner={account.owner} onChange={(owner) => changeAction.runAction({ owner })} />
      {account.memberIds.length > 1 && (
        <Notice
          icon="git-merge"
          title={t("money.account.merged", { count: account.memberIds.length })}
          link={{ label: t("money.account.undoMerge"), onPress: undoMergeAction.runAction }}
        />
      )}
      <Card isGroup>
        {property ? (
          <>
            <Row
              icon="pricetag"
              tone="success"
              title={t(isProperty ? "money.account.updateValue" : "money.account.updateMortgage")}
              onPress={() =>
                navigation.navigate("EditProperty", { property, stepId: amountStepId })
              }
            />
            <Row
              icon="create"
              tone="secondary"
              title={t("money.account.editProperty")}
              onPress={() => navigation.navigate("EditProperty", { property })}
            />
          </>
        ) : (
          <>
            <Row
              icon="create"
              tone="secondary"
              title={t(account.connectionId ? "money.account.rename" : "money.account.edit")}
              onPress={() => navigation.navigate("EditAccount", { account })}
            />
            <Row
              icon="document-attach"
              tone="info"
              title={t("money.accounts.importStatement")}
              onPress={() => navigation.navigate("StatementImport", { accountId: account.id })}
            />
          </>
        )}
        <SwitchRow
          icon="eye-off"
          tone="warning"
          title={t("money.account.hide")}
          detail={t("money.account.hideDetail")}
          isOn={account.hidden}
          onChange={(hidden) => changeAction.runAction({ hidden })}
        />
        {!account.connectionId && (
          <Row
            icon="trash"
            tone="danger"
            title={t(isProperty ? "money.account.deleteProperty" : "money.account.delete")}
            onPress={deleteDisclosure.onOpen}
          />
        )}
      </Card>
      <ConfirmSheet
        disclosure={deleteDisclosure}
        title={t("money.account.deleteTitle", { name: account.name })}
        text={t(
          isProperty && property?.mortgageAccount
            ? "money.account.deleteWithMortgageText"
            : "money.account.deleteText",
        )}
        confirmLabel={t("common.delete")}
        isDestructive
        isPending={deleteAction.isPending}
        onConfirm={deleteAction.runAction}
      />
    </>
  );
}
