import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useBankSettings from "../../hooks/money/useBankSettings";
import { formatInstant, formatShortDate, getLocalDate } from "../../utils/dates";
import { getErrorText } from "../../utils/errorText";
import Button from "../ui/Button";
import ConfirmSheet from "../ui/ConfirmSheet";
import Icon from "../ui/Icon";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import LedgerRow from "./LedgerRow";

/** A connection's status. It opens a sheet to refresh, reconnect or disconnect. */
export default function BankRow({ connection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, institutionName, lastSyncAt, consentExpiresAt, problemCode } = connection;
  const { menuDisclosure, disconnectDisclosure, refreshAction, disconnectAction } =
    useBankSettings(id);
  const status = connection.status === "active" && problemCode ? "delayed" : connection.status;
  const hasEnded = status === "needs_reconnect";
  const expiryDate = formatShortDate(getLocalDate(consentExpiresAt));

  const closeMenuBefore = (callback) => () => {
    menuDisclosure.onClose();
    callback();
  };

  return (
    <>
      <LedgerRow
        icon="business"
        tone="info"
        title={institutionName}
        detail={
          refreshAction.isPending
            ? t("common.updating")
            : t("money.accounts.updated", { time: formatInstant(lastSyncAt) })
        }
        trailing={<Icon name="ellipsis-horizontal" size={18} color="textSecondary" />}
        note={t(`money.bank.statuses.${status}`)}
        noteColor={problemCode ? "warning" : "textSecondary"}
        onPress={menuDisclosure.onOpen}
      />
      <Sheet disclosure={menuDisclosure} title={institutionName}>
        <Text color="textSecondary">
          {hasEnded
            ? getErrorText({ code: problemCode })
            : t("money.bank.accessUntil", { date: expiryDate })}
        </Text>
        {!hasEnded && (
          <Button
            label={t("money.bank.refresh")}
            onPress={closeMenuBefore(refreshAction.runAction)}
          />
        )}
        <Button
          variant={hasEnded ? "solid" : "tinted"}
          label={t(hasEnded ? "money.reconnect.link" : "money.bank.renew")}
          onPress={closeMenuBefore(() =>
            navigation.navigate("BankLink", { connectionId: id, institutionName }),
          )}
        />
        <Button
          variant="danger"
          label={t("money.bank.disconnect")}
          onPress={closeMenuBefore(disconnectDisclosure.onOpen)}
        />
      </Sheet>
      <ConfirmSheet
        disclosure={disconnectDisclosure}
        title={t("money.bank.disconnectTitle", { institutionName })}
        text={t("money.bank.disconnectText")}
        confirmLabel={t("money.bank.disconnectConfirm")}
        isDestructive
        isPending={disconnectAction.isPending}
        onConfirm={disconnectAction.runAction}
      />
    </>
  );
}
