import type { Parsed, ParsedForm } from '../types/input.type';
import { useParsedForm } from './useParsedForm';
import { useWriteFeedback } from './useWriteFeedback';

interface SingleFieldOptions<Value> {
  initialText: string;
  parseText: (text: string) => Parsed<Value>;
  /** If the returned promise rejects, the reason becomes the field's error. */
  onSubmit: (value: Value) => unknown;
  onSuccess: () => void;
}

/** A form whose only field is named `text`. */
export function useSingleFieldForm<Value>(options: SingleFieldOptions<Value>) {
  const { initialText, parseText, onSubmit, onSuccess } = options;
  const { describeFailure } = useWriteFeedback();
  const form = useParsedForm(parseForm, { text: initialText });
  const { isSubmitting, isSubmitSuccessful } = form.formState;

  function parseForm(fields: { text: string }): ParsedForm<typeof fields, Value> {
    const parsed = parseText(fields.text);
    return parsed.error ? { errors: { text: parsed.error } } : { value: parsed.value };
  }

  const submitForm = form.handleSubmit(async value => {
    try {
      await onSubmit(value);
      onSuccess();
    } catch (error) {
      form.setError('text', { message: describeFailure(error) });
    }
  });

  return {
    control: form.control,
    /** Stays true after a success, so that a sheet cannot be submitted again while it hides. */
    isBusy: isSubmitting || isSubmitSuccessful,
    focusField: () => form.setFocus('text'),
    submitForm: () => submitForm(),
  };
}
