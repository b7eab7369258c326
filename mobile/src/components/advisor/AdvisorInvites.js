import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import useInviteAnswer from "../../hooks/advisor/useInviteAnswer";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import AdvisorIdentity from "./AdvisorIdentity";

function InviteCard({ invite }) {
  const { t } = useTranslation();
  const { acceptAction, declineAction } = useInviteAnswer(invite);
  return (
    <Card>
      <AdvisorIdentity advisor={invite.advisor} />
      <Text variant="rowTitle">{t("advisor.invite.title")}</Text>
      <Text variant="detail" style={styles.detail}>
        {t("advisor.invite.text")}
      </Text>
      <Inline>
        <Button
          variant="outlined"
          label={t("advisor.invite.decline")}
          isLoading={declineAction.isPending}
          disabled={acceptAction.isPending}
          onPress={declineAction.runAction}
          style={styles.button}
        />
        <Button
          label={t("advisor.invite.accept")}
          isLoading={acceptAction.isPending}
          disabled={declineAction.isPending}
          onPress={acceptAction.runAction}
          style={styles.button}
        />
      </Inline>
    </Card>
  );
}

export default function AdvisorInvites({ invites = [] }) {
  return invites.map((invite) => <InviteCard key={invite.id} invite={invite} />);
}

const styles = StyleSheet.create({
  detail: { marginTop: -8 },
  button: { flexGrow: 1, minWidth: 110 },
});
