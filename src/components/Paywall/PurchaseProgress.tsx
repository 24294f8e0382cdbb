import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout.constant';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';

export function PurchaseProgress({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = t('paywall.waiting');
  useAnnouncement(message);
  return (
    <Box>
      <Box
        row
        background="tint"
        gap="sm"
        justify="center"
        padding="sm"
        radius="control"
        role="status"
        style={{ minHeight: MIN_TOUCH_SIZE }}
      >
        <ActivityIndicator aria-hidden color={colors.onTint} />
        <AppText color="onTint" weight="semibold">
          {message}
        </AppText>
      </Box>
      <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
    </Box>
  );
}
