import useSupportContact from "../../hooks/useSupportContact";
import Row from "../ui/Row";

/** Opens a new e-mail to support. It appears once the address has loaded. */
export default function SupportRow({ title }) {
  const { supportEmail, contactSupport } = useSupportContact();
  if (!supportEmail) return null;
  return (
    <Row icon="mail" tone="info" title={title} detail={supportEmail} onPress={contactSupport} />
  );
}
