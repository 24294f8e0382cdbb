import { useTranslation } from 'react-i18next';
import { RESTORE_MODES } from '../../constants/backup.constant';
import type { RestoreMode } from '../../types/backup.type';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { OptionCard } from '../OptionCard';

const MODE_ICONS = { merge: 'call-merge', replace: 'swap-horizontal' } as const;

interface RestoreModeOptionsProps {
  selectedMode: RestoreMode;
  /** Ignores presses. */
  isLocked: boolean;
  onSelect: (mode: RestoreMode) => void;
}

export function RestoreModeOptions({ selectedMode, isLocked, onSelect }: RestoreModeOptionsProps) {
  const { t } = useTranslation();
  return (
    <Box aria-label={t('backup.restore.mode')} gap="sm" role="radiogroup">
      {RESTORE_MODES.map(mode => (
        <OptionCard
          key={mode}
          caption={t(`backup.modes.${mode}.caption`)}
          isSelected={mode === selectedMode}
          leading={<Icon name={MODE_ICONS[mode]} size={28} />}
          title={t(`backup.modes.${mode}.title`)}
          onPress={() => !isLocked && onSelect(mode)}
        />
      ))}
    </Box>
  );
}
