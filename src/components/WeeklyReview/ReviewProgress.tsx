import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ELIGIBLE_DAY_COUNT } from '../../rules/review.rule';
import { Box } from '../Box';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';

/** How far a week is from unlocking the free review. */
export function ReviewProgress({ loggedDayCount }: { loggedDayCount: number }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="gift-outline"
      message={t('review.pending', { total: ELIGIBLE_DAY_COUNT })}
      title={t('week.daysLogged', { count: loggedDayCount, total: ELIGIBLE_DAY_COUNT })}
    >
      <Box row gap="xs">
        {range(ELIGIBLE_DAY_COUNT).map(index =>
          index < loggedDayCount ? (
            <Icon key={index} name="check-circle" size={32} />
          ) : (
            <Icon key={index} color="fieldBorder" name="circle-outline" size={32} />
          ),
        )}
      </Box>
    </EmptyState>
  );
}
