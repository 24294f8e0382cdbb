import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../constants/layout.constant';
import { AppText } from './AppText';
import { Button } from './Button';

/** Shows on the dark card in place of figures that need goals. */
export function SetGoalsPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <AppText color="onPanelMuted">{t('week.noGoals')}</AppText>
      <Button
        icon="target"
        label={t('today.setGoals')}
        style={{ marginTop: SPACING.xs }}
        variant="panelAction"
        onPress={() => navigation.navigate('Goals')}
      />
    </>
  );
}
