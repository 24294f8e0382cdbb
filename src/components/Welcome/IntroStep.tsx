import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { ScreenFooter } from '../Screen';
import { HeroStatusBar, WelcomeHero } from './WelcomeHero';

interface IntroStepProps {
  onStart: () => void;
  onRestore: () => void;
  onSkip: () => void;
}

export function IntroStep({ onStart, onRestore, onSkip }: IntroStepProps) {
  const { t } = useTranslation();
  return (
    <Box fill background="page" testID="welcome-screen">
      <HeroStatusBar />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <WelcomeHero />
        <Box gap="xs" paddingX="lg" paddingY="md">
          <AppText align="center" size="heading">
            {t('welcome.headline')}
          </AppText>
          <AppText align="center" color="muted">
            {t('welcome.message')}
          </AppText>
        </Box>
      </ScrollView>
      <ScreenFooter>
        <Button label={t('welcome.start')} onPress={onStart} />
        <Box row wrap justify="space-around">
          <Button label={t('welcome.restore')} variant="muted" onPress={onRestore} />
          <Button label={t('welcome.skip')} variant="muted" onPress={onSkip} />
        </Box>
      </ScreenFooter>
    </Box>
  );
}
