import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import OptionCard from "../ui/OptionCard";
import Sheet from "../ui/Sheet";

export default function ShowingSheet({ disclosure, partners, ownerId, onSelect, onOpenSharing }) {
  const { t } = useTranslation();

  function choosePartner(partner) {
    disclosure.onClose();
    onSelect(partner);
  }

  function openSharing() {
    disclosure.onClose();
    onOpenSharing();
  }

  return (
    <Sheet disclosure={disclosure} title={t("home.showing")}>
      <OptionCard
        icon="person"
        tone="secondary"
        title={t("home.me")}
        isSelected={!ownerId}
        onPress={() => choosePartner(null)}
      />
      {partners.map((partner) => (
        <OptionCard
          key={partner.id}
          icon="people"
          tone="info"
          title={partner.name}
          detail={t("home.viewOnly")}
          isSelected={partner.id === ownerId}
          onPress={() => choosePartner(partner)}
        />
      ))}
      <Button variant="text" label={t("home.shareLink")} onPress={openSharing} />
    </Sheet>
  );
}
