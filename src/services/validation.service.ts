import type { InputError } from '../types/input.type';

/** Thrown by a service that refuses its input. The screen shows `inputError` to the user. */
export class ValidationError extends Error {
  readonly inputError: InputError;

  constructor(inputError: InputError) {
    super(`Validation failed with code "${inputError.code}"`);
    this.inputError = inputError;
  }
}

export function assertValid(error: InputError | null | undefined): void {
  if (error) {
    throw new ValidationError(error);
  }
}
