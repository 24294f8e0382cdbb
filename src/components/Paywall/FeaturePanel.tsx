import { useTranslation } from 'react-i18next';
import type { IconName } from '../../types/icon.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Panel } from '../Card';
import { Icon } from '../Icon';

const FEATURES = [
  { id: 'gap', icon: 'auto-fix' },
  { id: 'insights', icon: 'chart-line' },
  { id: 'reviews', icon: 'text-box-check-outline' },
  { id: 'report', icon: 'file-document-outline' },
  { id: 'folders', icon: 'folder-outline' },
  { id: 'cards', icon: 'palette-outline' },
] as const satisfies { id: string; icon: IconName }[];

export function FeaturePanel() {
  const { t } = useTranslation();
  return (
    <Panel gap="sm" role="list">
      {FEATURES.map(({ id, icon }) => (
        <Box key={id} row gap="sm" role="listitem">
          <Icon color="panelAction" name={icon} size={22} />
          <AppText color="onPanel">{t(`paywall.features.${id}`)}</AppText>
        </Box>
      ))}
    </Panel>
  );
}
