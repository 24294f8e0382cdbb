/** Each code has a message under `errors` in the locale files. */
type InputErrorCode =
  | 'numberRequired'
  | 'notANumber'
  | 'negativeNumber'
  | 'ambiguousNumber'
  | 'unexpectedUnit'
  | 'outOfRange'
  | 'notAnInteger'
  | 'amountNotPositive'
  | 'amountTooLarge'
  | 'tooManyServings'
  | 'nameRequired'
  | 'nameTooLong'
  | 'nutrientExceedsWeight'
  | 'nutrientSumExceedsWeight'
  | 'energyExceedsWeight'
  | 'noItems';

export interface InputError {
  code: InputErrorCode;
  parameters?: Record<string, string | number>;
}

export type Parsed<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: InputError };

export type FieldErrors<Form> = Partial<Record<keyof Form, InputError>>;

export type ParsedForm<Form, Value> =
  { value: Value; errors?: undefined } | { value?: undefined; errors: FieldErrors<Form> };
