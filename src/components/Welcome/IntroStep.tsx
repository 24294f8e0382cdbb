import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { ScreenFooter } from '../Screen';
import { HeroStatusBar, WelcomeHero } from './WelcomeHero';

interface IntroStepProps {
  onContinue: () => void;
  onFinish: () => void;
}

export function IntroStep({ onContinue, onFinish }: IntroStepProps) {
  const { t } = useTranslation();
  return (
    <Box fill background="page" testID="welcome-screen">
      <HeroStatusBar />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <WelcomeHero />
        <Box gap="sm" padding="lg">
          <AppText align="center" size="heading">
            {t('welcome.headline')}
          </AppText>
          <AppText align="center" color="muted">
            {t('welcome.message')}
          </AppText>
        </Box>
      </ScrollView>
      <ScreenFooter>
        <Button label={t('welcome.start')} onPress={onContinue} />
        <Box row wrap justify="space-between">
          <Button label={t('welcome.restore')} variant="muted" onPress={onFinish} />
          <Button label={t('welcome.skip')} variant="muted" onPress={onFinish} />
        </Box>
      </ScreenFooter>
    </Box>
  );
}
