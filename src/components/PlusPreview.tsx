import { useTranslation } from 'react-i18next';
import { SPACING } from '../constants/layout.constant';
import { usePlusGate } from '../hooks/usePlusGate';
import { AppText } from './AppText';
import { Box } from './Box';
import { Button } from './Button';
import { Panel } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { RuledCard } from './RuledCard';

/** A fixed drawing: a preview reads nothing from the diary. */
const ILLUSTRATION_BAR_HEIGHTS = [26, 38, 32, 50, 44, 60, 68];

interface PlusPreviewProps {
  title: string;
  message: string;
  features: Pick<ListRowProps, 'icon' | 'title' | 'caption'>[];
}

/** Shows in place of a paid view: what it contains, and the way to the paywall. */
export function PlusPreview({ title, message, features }: PlusPreviewProps) {
  const { t } = useTranslation();
  const requirePlus = usePlusGate();
  return (
    <>
      <Panel gap="md" testID="plus-preview">
        <Box aria-hidden row align="flex-end" gap="xs" justify="center">
          {ILLUSTRATION_BAR_HEIGHTS.map((height, index) => (
            <Box
              key={height}
              background={index % 2 === 0 ? 'proteinOnPanel' : 'fiberOnPanel'}
              style={{ width: 20, height, borderRadius: SPACING.xs }}
            />
          ))}
        </Box>
        <Box gap="xs">
          <AppText align="center" color="onPanel" role="heading" size="heading">
            {title}
          </AppText>
          <AppText align="center" color="onPanelMuted">
            {message}
          </AppText>
        </Box>
        <Button label={t('week.unlock')} variant="panelAction" onPress={() => requirePlus()} />
      </Panel>
      <RuledCard>
        {features.map(feature => (
          <ListRow
            key={feature.icon}
            trailing={<Icon color="muted" name="lock-outline" size={20} />}
            {...feature}
          />
        ))}
      </RuledCard>
    </>
  );
}
