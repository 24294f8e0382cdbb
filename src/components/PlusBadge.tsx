import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useStore';
import { selectIsPlusActive } from '../store/preference.slice';
import { AppText } from './AppText';
import { Box } from './Box';

/** Marks a paid feature. It renders nothing for a user who has Plus. */
export function PlusBadge() {
  const { t } = useTranslation();
  return useAppSelector(selectIsPlusActive) ? null : (
    <Box background="proteinTint" border="proteinSoft" paddingX="sm" paddingY="xxs" radius="pill">
      <AppText color="protein" size="tab" weight="bold">
        {t('common.plus')}
      </AppText>
    </Box>
  );
}
