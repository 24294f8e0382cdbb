import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout.constant';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { ProgressBar } from '../ProgressBar';

export function RestoreProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const label = t('backup.restore.busy');
  const percent = Math.floor(fraction * 100);
  useAnnouncement(label);
  return (
    <Box
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      gap="xs"
      justify="center"
      role="progressbar"
      style={{ minHeight: MIN_TOUCH_SIZE }}
    >
      <AppText align="center" weight="semibold">
        {label}
      </AppText>
      <ProgressBar color="primary" height={SPACING.sm} progress={fraction} trackColor="rule" />
    </Box>
  );
}
