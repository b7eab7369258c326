import Button from "../ui/Button";
import ErrorText from "../ui/ErrorText";

/** The button of a useCredentialForm result, under any error that belongs to no field. */
export default function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <ErrorText text={form.formErrorText} />
      <Button
        disabled={!form.canSubmit}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        {...buttonProps}
      />
    </>
  );
}
