import { useTranslation } from "react-i18next";
import useReceivedShare from "../../hooks/sharing/useReceivedShare";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

export default function ReceivedShareRow({ share }) {
  const { t } = useTranslation();
  const { menuDisclosure, openPartnerView, endAction } = useReceivedShare(share);
  return (
    <>
      <Row
        icon="eye"
        tone="info"
        title={share.ownerName}
        detail={share.ownerEmail}
        onPress={menuDisclosure.onOpen}
      />
      <Sheet disclosure={menuDisclosure} title={share.ownerName}>
        <Button label={t("sharing.partner.view")} onPress={openPartnerView} />
        <Button
          variant="danger"
          label={t("sharing.partner.leave")}
          isLoading={endAction.isPending}
          onPress={endAction.runAction}
        />
        <Text variant="detail">{t("sharing.partner.leaveText", { name: share.ownerName })}</Text>
      </Sheet>
    </>
  );
}
