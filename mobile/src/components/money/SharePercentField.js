import { useTranslation } from "react-i18next";
import TextField from "../ui/TextField";

export default function SharePercentField({ sharePct, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      errorText={sharePct ? null : t("money.property.shareError")}
      {...fieldProps}
    />
  );
}
