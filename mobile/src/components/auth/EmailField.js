import { useTranslation } from "react-i18next";
import TextField from "../ui/TextField";

export default function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("auth.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
