import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ServiceContext } from '../services/context.service';
import { ValidationError } from '../services/validation.service';
import type { InputError } from '../types/input.type';

/** `inputError` is set when the service refused its input, and absent when storage failed. */
export interface ServiceFailure {
  message: string;
  inputError?: InputError;
}

export const DIARY_TAGS = [
  'Meals',
  'Goals',
  'Recents',
  'SavedMeals',
  'LabelFoods',
  'Folders',
] as const;

/** For a preloaded query, which has no subscriber until its screen opens. */
export const KEEP_UNTIL_INVALIDATED = { keepUnusedDataFor: Infinity };

/** Caches service reads and invalidates them after writes. Each `*.api.ts` adds its endpoints. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ServiceFailure>(),
  tagTypes: DIARY_TAGS,
  endpoints: () => ({}),
});

/** Adapts a service function to a `queryFn`. */
export function callService<Argument, Result>(
  service: (context: ServiceContext, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: Argument,
    { extra }: { extra: unknown },
  ): Promise<{ data: Result } | { error: ServiceFailure }> => {
    try {
      const result = await service(extra as ServiceContext, argument);
      // RTK Query rejects `data: undefined`, and Immer traverses any result that is not frozen.
      return { data: Object.freeze(result ?? null) as Result };
    } catch (error) {
      const inputError = error instanceof ValidationError ? error.inputError : undefined;
      return { error: { message: String(error), inputError } };
    }
  };
}
