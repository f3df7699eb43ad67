import Notice from 'component/card/Notice';

import Button from './Button';

/** The main button of a `form` from useForm, under the error of a failed submission. */
export default function SubmitButton({ form, label = 'Save', icon }) {
  return (
    <>
      <Notice message={form.errorMessage} />
      <Button label={label} icon={icon} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
