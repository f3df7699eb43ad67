import { useState } from 'react';

import useAsyncAction from './useAsyncAction';

/**
 * Holds a form's values and runs its submit handler through useAsyncAction.
 * @param {object | (() => object)} getInitialValues Read once, like the argument of useState.
 * @param {(values: object, options?: object) => Promise<unknown>} submitValues `options` is what
 *   was passed to `submitForm`.
 */
export default function useForm(getInitialValues, submitValues) {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [submitForm, { isRunning, fieldErrors, errorMessage, clearError }] = useAsyncAction(
    (options) => submitValues(values, options),
  );

  function updateValues(fields) {
    setValues((current) => ({ ...current, ...fields }));
    clearError();
  }

  /** Returns the `value`, `error` and `onChange` props that the components of input/ take. */
  function getFieldProps(field) {
    return {
      value: values[field],
      error: fieldErrors[field],
      onChange: (value) => updateValues({ [field]: value }),
    };
  }

  return {
    values,
    isDirty: Object.keys(values).some((field) => values[field] !== initialValues[field]),
    isSubmitting: isRunning,
    fieldErrors,
    errorMessage,
    updateValues,
    getFieldProps,
    submitForm,
  };
}
