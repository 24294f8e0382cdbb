import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Streaks } from '../../types/insights.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Panel, PanelTile } from '../Card';
import { Icon } from '../Icon';
import { SetGoalsPrompt } from '../SetGoalsPrompt';

const STREAK_ICONS = { current: 'fire', best: 'trophy-outline' } as const;

function StreakTile({ kind, streaks }: { kind: keyof Streaks; streaks: Streaks | undefined }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <PanelTile
      accessible
      align="center"
      aria-busy={!streaks}
      fill={!isLargeText}
      paddingX="xs"
      paddingY="sm"
      testID={`${kind}-streak`}
    >
      <Box row gap="xs">
        <Icon color="panelAction" name={STREAK_ICONS[kind]} size={18} />
        <AppText color="onPanelMuted" size="caption">
          {t(`insights.streaks.${kind}`)}
        </AppText>
      </Box>
      <AppText align="center" color="onPanel" size="heading">
        {streaks ? t('insights.dayCount', { count: streaks[kind] }) : '…'}
      </AppText>
    </PanelTile>
  );
}

/** `streaks` is `undefined` while it loads, and `null` if no goals have been set. */
export function StreakPanel({ streaks }: { streaks: Streaks | null | undefined }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Panel gap="sm">
      <Box>
        <AppText color="onPanel" role="heading" size="subheading">
          {t('insights.streaks.title')}
        </AppText>
        {streaks !== null && (
          <AppText color="onPanelMuted" size="caption">
            {t('insights.streaks.caption')}
          </AppText>
        )}
      </Box>
      {streaks === null ? (
        <SetGoalsPrompt />
      ) : (
        <Box align="stretch" gap="sm" row={!isLargeText}>
          <StreakTile kind="current" streaks={streaks} />
          <StreakTile kind="best" streaks={streaks} />
        </Box>
      )}
    </Panel>
  );
}
