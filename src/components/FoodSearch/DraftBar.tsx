import { memo } from 'react';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSaveDraft } from '../../hooks/useSaveDraft';
import { useAppSelector } from '../../hooks/useStore';
import { getTotals } from '../../rules/amount.rule';
import { selectDraft } from '../../store/draft.slice';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Box } from '../Box';
import { Button } from '../Button';
import { Panel } from '../Card';
import { Icon } from '../Icon';
import { ScreenFooter } from '../Screen';
import { Touchable } from '../Touchable';
import { UnknownMarker } from '../UnknownMarker';

/** The draft's live totals and Save. It stays compact at large text sizes, to leave room for rows. */
export const DraftBar = memo(function DraftBar({ onOpenItems }: { onOpenItems: () => void }) {
  const { t, formatKcal, formatNamedGrams } = useFormatter();
  const { saveDraft, isSaving, failureMessage } = useSaveDraft();
  const items = useAppSelector(state => selectDraft(state).record.items);
  const isLargeText = useIsLargeText();
  const totals = getTotals(items);

  if (items.length === 0) {
    return <ScreenFooter />;
  }
  return (
    <ScreenFooter>
      {failureMessage !== undefined && <Banner message={failureMessage} tone="danger" />}
      <Panel gap="xxs" padding="sm" testID="draft-bar">
        <Box row gap="xs">
          <Touchable
            accessibilityHint={t('search.openItems')}
            aria-live="polite"
            style={{ flex: 1, paddingLeft: SPACING.xs }}
            testID="draft-totals"
            onPress={onOpenItems}
          >
            <Box row gap="xxs">
              <AppText color="onPanelMuted" size={isLargeText ? 'tab' : 'caption'}>
                {`${t('meal.foodCount', { count: items.length })} · ${formatKcal(totals)}`}
              </AppText>
              <Icon color="onPanelMuted" name="chevron-up" size={20} />
            </Box>
            <Box row wrap style={{ columnGap: SPACING.sm }}>
              {GOAL_NUTRIENTS.map(nutrient => (
                <AppText
                  key={nutrient}
                  color={`${nutrient}OnPanel`}
                  size={isLargeText ? 'bar' : 'body'}
                  weight="semibold"
                >
                  {formatNamedGrams(totals, nutrient)}
                </AppText>
              ))}
            </Box>
          </Touchable>
          <Button
            isBusy={isSaving}
            label={t('common.save')}
            size={isLargeText ? 'tab' : 'body'}
            variant="panelAction"
            onPress={saveDraft}
          />
        </Box>
        <UnknownMarker isOnPanel nutrients={totals} size={isLargeText ? 'tab' : 'caption'} />
      </Panel>
    </ScreenFooter>
  );
});
