import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Panel } from '../Card';
import { PanelDivider } from '../Divider';
import { Icon } from '../Icon';

export function RecoveryNotice() {
  const { t } = useTranslation();
  return (
    <Panel gap="sm">
      <Icon color="kcalOnPanel" name="book-alert-outline" size={40} />
      <AppText color="onPanel" role="heading" size="heading">
        {t('recovery.title')}
      </AppText>
      <AppText color="onPanel">{t('recovery.fileKept')}</AppText>
      <PanelDivider />
      <AppText color="onPanelMuted">{t('recovery.causes')}</AppText>
    </Panel>
  );
}
