import useForm from 'hooks/useForm';

import Dialog from './Dialog';

/**
 * A Dialog around a small form. `renderFields` receives the result of useForm. The dialog closes
 * once `onSubmit(values)` resolves, and stays open with the error if it rejects.
 */
export default function FormDialog({
  initialValues,
  submitLabel = 'Save',
  renderFields,
  onSubmit,
  onDismiss,
  ...dialogProps
}) {
  const form = useForm(initialValues, async (values) => {
    await onSubmit(values);
    onDismiss();
  });

  return (
    <Dialog
      action={{ label: submitLabel, isBusy: form.isSubmitting, onPress: form.submitForm }}
      errorMessage={form.errorMessage}
      hasUnsavedInput={form.isDirty}
      onDismiss={onDismiss}
      {...dialogProps}
    >
      {renderFields(form)}
    </Dialog>
  );
}
