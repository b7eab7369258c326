import { useTranslation } from "react-i18next";
import useReceivedShare from "../../hooks/sharing/useReceivedShare";
import AnswerButtons from "../money/AnswerButtons";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Text from "../ui/Text";
import DisplayNameField from "./DisplayNameField";

export default function ShareInviteCard({ share }) {
  const { t } = useTranslation();
  const { nameField, acceptAction, endAction } = useReceivedShare(share);
  return (
    <Card>
      <Row
        icon="people"
        tone="info"
        title={t("sharing.invite.title", { name: share.ownerName })}
        detail={share.ownerEmail}
      />
      <Text variant="detail">{t("sharing.invite.text")}</Text>
      <DisplayNameField field={nameField} />
      <AnswerButtons
        answers={[
          {
            label: t("sharing.invite.accept"),
            action: acceptAction,
            disabled: !nameField.isComplete,
          },
          { label: t("sharing.invite.decline"), action: endAction, variant: "tinted" },
        ]}
      />
    </Card>
  );
}
