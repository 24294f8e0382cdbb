import { selectLoggedDates } from '../storage/loggedDate.storage';
import type { DateKey } from '../types/date.type';
import type { ServiceContext } from './context.service';

export function listLoggedDates({ diary }: ServiceContext): Promise<DateKey[]> {
  return diary.read(selectLoggedDates);
}
