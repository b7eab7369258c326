import { useTranslation } from "react-i18next";
import useAlertSwitch from "../../hooks/settings/useAlertSwitch";
import SwitchRow from "../ui/SwitchRow";
import { ALERT_APPEARANCES } from "./alertAppearance";

export default function AlertSwitchRow({ type, isEnabled }) {
  const { t } = useTranslation();
  const { isOn, onChange } = useAlertSwitch({ type, isEnabled });
  return (
    <SwitchRow
      {...ALERT_APPEARANCES[type]}
      title={t(`alerts.types.${type}.title`)}
      detail={t(`alerts.types.${type}.detail`)}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
