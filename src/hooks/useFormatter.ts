import { createContext } from 'react';
import type { Formatter } from '../helpers/format.helper';
import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
