import { LANGUAGES } from '../../src/constants/language.constant';
import type { Food } from '../../src/types/food.type';
import type { TableRecord } from '../catalog.type';
import { getRecordGroup } from './group.rule';
import { formatRecordName } from './name.rule';
import { convertPortions } from './portion.rule';
import { getSourceTable } from './source.rule';

export function convertRecord(record: TableRecord): Food {
  const names = { ...record.names };
  for (const language of LANGUAGES) {
    const name = names[language];
    if (name) {
      names[language] = formatRecordName(name, record.table);
    }
  }
  const group = getRecordGroup(record);
  return {
    ref: { kind: 'catalog', id: record.id },
    names,
    source: getSourceTable(record.id),
    group,
    baseUnit: record.baseUnit,
    nutrients: record.nutrients,
    ...convertPortions(record, group),
  };
}
