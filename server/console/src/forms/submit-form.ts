import type { UseFormReturnType } from '@mantine/form';

/** Returns a submit handler that moves the focus, and so the scroll position, to the first invalid input. */
export function createSubmitHandler<Values>(form: UseFormReturnType<Values>, onValid: (values: Values) => void) {
  return form.onSubmit(
    (values) => onValid(values),
    (errors) => form.getInputNode(Object.keys(errors)[0] ?? '')?.focus(),
  );
}
