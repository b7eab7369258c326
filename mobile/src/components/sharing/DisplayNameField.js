import { MAX_DISPLAY_NAME_LENGTH } from "@bideworth/domain/settings";
import { useTranslation } from "react-i18next";
import TextField from "../ui/TextField";

/** Renders a useDisplayNameField result, when the member has no name yet. */
export default function DisplayNameField({ field }) {
  const { t } = useTranslation();
  if (!field.isNeeded) return null;
  return (
    <TextField
      label={t("sharing.name.label")}
      hint={t("sharing.name.hint")}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      value={field.text}
      onChangeText={field.setText}
    />
  );
}
