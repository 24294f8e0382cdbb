import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlusGate } from '../hooks/usePlusGate';
import { useAppSelector } from '../hooks/useStore';
import { selectIsPlusActive } from '../store/preference.slice';
import type { DateRange } from '../types/date.type';
import { ListRow, type ListRowProps } from './ListRow';
import { PlusBadge } from './PlusBadge';
import { RuledCard } from './RuledCard';
import { SectionTitle } from './SectionTitle';

function PlusRow({ onPress, ...props }: ListRowProps) {
  const requirePlus = usePlusGate();
  const isPlusActive = useAppSelector(selectIsPlusActive);
  return (
    <ListRow
      trailing={isPlusActive ? undefined : <PlusBadge />}
      onPress={() => requirePlus(onPress)}
      {...props}
    />
  );
}

export function ReportRow({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PlusRow
      caption={t('week.report.caption')}
      icon="file-document-outline"
      title={t('week.report.title')}
      onPress={() => navigation.navigate('Report', { range })}
    />
  );
}

export const WeekShareSection = memo(function WeekShareSection({ week }: { week: DateRange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t('common.share')} />
      <RuledCard>
        <PlusRow
          caption={t('week.card.caption')}
          icon="image-outline"
          title={t('week.card.title')}
          onPress={() => navigation.navigate('ShareCard', { kind: 'week', week })}
        />
        <ReportRow range={week} />
      </RuledCard>
    </>
  );
});
