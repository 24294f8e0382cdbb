import { useTranslation } from 'react-i18next';
import { useIsVeryLargeText } from '../../hooks/useIsVeryLargeText';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { BackButton, HeaderBar } from '../Header';

/** Skip wraps under the title where the two do not fit on one line. */
export function StepHeader({ title, onSkip }: { title: string; onSkip: () => void }) {
  const { t } = useTranslation();
  const isVeryLargeText = useIsVeryLargeText();
  return (
    <HeaderBar>
      <BackButton />
      <Box fill row wrap justify="flex-end">
        <AppText
          role="heading"
          size={isVeryLargeText ? 'bar' : 'heading'}
          style={{ flexGrow: 1, flexShrink: 0, maxWidth: '100%' }}
        >
          {title}
        </AppText>
        <Button label={t('welcome.skip')} variant="plain" onPress={onSkip} />
      </Box>
    </HeaderBar>
  );
}
