import type { Formatter } from '../helpers/format.helper';
import { selectFormatter } from '../store/language.selector';
import { useAppSelector } from './useStore';

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
