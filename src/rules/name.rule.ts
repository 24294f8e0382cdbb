import { MAX_NAME_LENGTH } from '../constants/limits.constant';
import type { Parsed } from '../types/input.type';

/** Trims a name and checks its length in code points, so that an emoji counts once. */
export function parseName(text: string): Parsed<string> {
  const name = text.trim();
  const length = Array.from(name).length;
  if (length === 0) {
    return { error: { code: 'nameRequired' } };
  }
  if (length > MAX_NAME_LENGTH) {
    return { error: { code: 'nameTooLong', parameters: { max: MAX_NAME_LENGTH, length } } };
  }
  return { value: name };
}
