import { useTranslation } from "react-i18next";
import { formatInstant, formatShortDate, getLocalDate } from "../../utils/dates";
import LinkButton from "../ui/LinkButton";
import Pill from "../ui/Pill";
import Row from "../ui/Row";

export default function DeviceRow({ session, name, onSignOut }) {
  const { t } = useTranslation();
  const signedInText = t("security.devices.signedIn", {
    date: formatShortDate(getLocalDate(session.createdAt)),
  });

  if (session.isCurrent) {
    const pill = <Pill tone="success" label={t("security.devices.current")} />;
    return (
      <Row
        icon="phone-portrait"
        tone="success"
        title={name}
        detail={signedInText}
        trailing={pill}
      />
    );
  }
  const lastSeenText = t("security.devices.lastSeen", { time: formatInstant(session.lastSeenAt) });
  return (
    <Row
      icon="phone-portrait"
      tone="info"
      title={name}
      detail={`${signedInText}\n${lastSeenText}`}
      trailing={
        <LinkButton
          label={t("security.devices.signOut")}
          aria-label={t("security.devices.signOutDevice", { name })}
          onPress={onSignOut}
        />
      }
    />
  );
}
