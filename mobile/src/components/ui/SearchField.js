import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";
import TextField from "./TextField";

export default function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      trailing={
        value !== "" && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t("common.clearSearch")}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
