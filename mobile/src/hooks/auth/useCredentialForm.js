import { newPasswordSchema } from "@bideworth/domain/auth";
import { useRef, useState } from "react";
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

/**
 * Holds a form whose fields are keys of FIELD_CHECKS, in screen order. An error shows beside the
 * field that caused it. With isSignup, `password` must meet the rules of a new password.
 */
export default function useCredentialForm(initialValues, onSubmit, { isSignup = false } = {}) {
  const [values, setValues] = useState(initialValues);
  const inputsRef = useRef({});
  const submitAction = useAction(onSubmit, { hasInlineError: true });
  const fieldNames = Object.keys(values);
  const errorFieldName = FIELD_NAMES_BY_ERROR_CODE[submitAction.error?.code];
  const canSubmit =
    fieldNames.every((name) => FIELD_CHECKS[name](values[name])) &&
    (!isSignup || FIELD_CHECKS.newPassword(values.password));
  const submitForm = () => canSubmit && submitAction.runAction(values);

  function getReturnKeyProps(nextFieldName) {
    if (!nextFieldName) return { enterKeyHint: "go", onSubmitEditing: submitForm };
    return {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => inputsRef.current[nextFieldName].focus(),
    };
  }

  function getFieldProps(name) {
    return {
      ref(input) {
        inputsRef.current[name] = input;
      },
      value: values[name],
      onChangeText(text) {
        submitAction.clearError();
        setValues((previous) => ({ ...previous, [name]: text }));
      },
      errorText: name === errorFieldName ? submitAction.errorText : null,
      ...getReturnKeyProps(fieldNames[fieldNames.indexOf(name) + 1]),
    };
  }

  return {
    values,
    getFieldProps,
    isDirty: Object.values(values).some(Boolean),
    canSubmit,
    submitForm,
    isSubmitting: submitAction.isPending,
    formErrorText: errorFieldName ? null : submitAction.errorText,
    clearError: submitAction.clearError,
  };
}
