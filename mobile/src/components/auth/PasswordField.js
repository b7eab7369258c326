import { MAX_PASSWORD_LENGTH } from "@bideworth/domain/auth";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../ui/IconButton";
import TextField from "../ui/TextField";
import PasswordChecklist from "./PasswordChecklist";

/** With isNew, the field shows the live checklist and asks password managers for a new password. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <>
      <TextField
        label={t("auth.password")}
        secureTextEntry={!isRevealed}
        autoComplete={isNew ? "new-password" : "current-password"}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_PASSWORD_LENGTH}
        trailing={
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            color="textSecondary"
            label={t(isRevealed ? "auth.hidePassword" : "auth.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
        {...fieldProps}
      />
      {isNew && <PasswordChecklist password={fieldProps.value} />}
    </>
  );
}
