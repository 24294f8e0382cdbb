import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Form extends FieldValues, Value> extends TextFieldProps {
  control: Control<Form, unknown, Value>;
  name: FieldPath<Form>;
}

/** A `TextField` bound to a form from `useParsedForm`. */
export function FormField<Form extends FieldValues, Value>({
  control,
  name,
  ...props
}: FormFieldProps<Form, Value>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      error={fieldState.error?.message}
      value={field.value}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
