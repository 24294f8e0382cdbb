import { useTranslation } from 'react-i18next';
import type { Folder, SavedFilter } from '../../types/savedMeal.type';
import { Chip, ChipRow } from '../Chip';

interface FilterChipsProps {
  folders: Folder[];
  tags: string[];
  filter: SavedFilter;
  onChange: (filter: SavedFilter) => void;
}

/** At most one folder and one tag are selected. Pressing a selected chip deselects it. */
export function FilterChips({ folders, tags, filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  if (folders.length === 0 && tags.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {folders.map(({ id, name }) => (
        <Chip
          key={id}
          aria-label={t('saved.filter.folder', { name })}
          icon="folder-outline"
          isSelected={id === filter.folderId}
          label={name}
          onPress={() => onChange({ ...filter, folderId: id === filter.folderId ? null : id })}
        />
      ))}
      {tags.map(tag => (
        <Chip
          key={tag}
          aria-label={t('saved.filter.tag', { name: tag })}
          icon="pound"
          isSelected={tag === filter.tag}
          label={tag}
          onPress={() => onChange({ ...filter, tag: tag === filter.tag ? null : tag })}
        />
      ))}
    </ChipRow>
  );
}
