import { useForm, type DefaultValues, type FieldErrors, type FieldValues } from 'react-hook-form';
import type { InputError, ParsedForm } from '../types/input.type';
import { useFormatter } from './useFormatter';

/** A form whose fields are read and checked by `parseForm`, a function from `rules/`. */
export function useParsedForm<Form extends FieldValues, Value>(
  parseForm: (form: Form) => ParsedForm<Form, Value>,
  defaultValues: DefaultValues<Form>,
) {
  const { formatInputError } = useFormatter();

  return useForm<Form, unknown, Value>({
    defaultValues,
    resolver: form => {
      const result = parseForm(form);
      if (result.errors === undefined) {
        return { values: result.value as Value, errors: {} };
      }
      const entries = Object.entries<InputError | undefined>(result.errors).flatMap(
        ([field, error]) =>
          error ? [[field, { type: error.code, message: formatInputError(error) }]] : [],
      );
      return { values: {}, errors: Object.fromEntries(entries) as FieldErrors<Form> };
    },
  });
}
