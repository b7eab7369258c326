import { useTranslation } from "react-i18next";
import PasswordField from "../auth/PasswordField";
import SubmitButton from "../auth/SubmitButton";
import QuestionHeading from "../ui/QuestionHeading";
import Screen from "../ui/Screen";

/**
 * A page that asks for the password before a security change. `form` is a useCredentialForm result.
 * The locale at textKey holds `title`, `heading`, `text` and `submit`.
 */
export default function PasswordPrompt({
  form,
  textKey,
  icon,
  isDestructive = false,
  onSubmit = form.submitForm,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`${textKey}.title`)}
      footer={
        <SubmitButton
          form={form}
          variant={isDestructive ? "danger" : "solid"}
          label={t(`${textKey}.submit`)}
          onPress={onSubmit}
        />
      }
    >
      <QuestionHeading
        icon={icon}
        tone={isDestructive ? "danger" : "primary"}
        title={t(`${textKey}.heading`)}
        text={t(`${textKey}.text`)}
      />
      {children}
      <PasswordField
        {...form.getFieldProps("password")}
        onSubmitEditing={() => form.canSubmit && onSubmit()}
      />
    </Screen>
  );
}
