import { useTranslation } from "react-i18next";
import useHideBalances from "../../hooks/useHideBalances";
import AlertBell from "../settings/AlertBell";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";

export default function HomeHeader({ ownerName }) {
  const { t } = useTranslation();
  const { hideBalances, toggleHideBalances } = useHideBalances();
  return (
    <Header
      isTab
      title={
        ownerName ? t("home.namedMoney", { name: ownerName.split(" ")[0] }) : t("home.yourMoney")
      }
      actions={
        <>
          <IconButton
            isOutlined
            icon={hideBalances ? "eye-off-outline" : "eye-outline"}
            label={t(hideBalances ? "home.showBalances" : "home.hideBalances")}
            onPress={toggleHideBalances}
          />
          <AlertBell />
        </>
      }
    />
  );
}
