import { newPasswordSchema } from "@bideworth/domain/auth";
import { useState } from "react";
import useAction from "../useAction";

const FIELD_CHECKS = {
  email: (text) => text.trim() !== "",
  password: (text) => text !== "",
  newPassword: (text) => newPasswordSchema.safeParse(text).success,
};

const FIELD_NAMES_BY_ERROR_CODE = {
  email_invalid: "email",
  email_unchanged: "email",
  password_incorrect: "password",
};

/** Holds a form whose fields are keys of FIELD_CHECKS. An error shows beside the field that caused it. */
export default function useCredentialForm(initialValues, onSubmit) {
  const [values, setValues] = useState(initialValues);
  const submitAction = useAction(onSubmit, { hasInlineError: true });
  const errorFieldName = FIELD_NAMES_BY_ERROR_CODE[submitAction.error?.code];
  const canSubmit = Object.entries(values).every(([name, text]) => FIELD_CHECKS[name](text));
  const submitForm = () => canSubmit && submitAction.runAction(values);

  return {
    getFieldProps: (name) => ({
      value: values[name],
      onChangeText: (text) => setValues((previous) => ({ ...previous, [name]: text })),
      errorText: name === errorFieldName ? submitAction.errorText : null,
    }),
    isDirty: Object.values(values).some(Boolean),
    canSubmit,
    submitForm,
    isSubmitting: submitAction.isPending,
    formErrorText: errorFieldName ? null : submitAction.errorText,
  };
}
