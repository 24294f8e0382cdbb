import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { displayName } from '../../app.json';
import { AppText } from '../components/AppText';
import { RestoreRow } from '../components/Backup/RestoreRow';
import { Banner } from '../components/Banner';
import { BrandMark } from '../components/BrandMark';
import { Button } from '../components/Button';
import { HeaderBar } from '../components/Header';
import { EmptyDiaryRow } from '../components/Recovery/EmptyDiaryRow';
import { RecoveryNotice } from '../components/Recovery/RecoveryNotice';
import { RuledCard } from '../components/RuledCard';
import { ScrollScreen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { useAppDispatch } from '../hooks/useStore';
import { useRecoverFromBackupMutation } from '../store/backup.api';
import { reopenDiary } from '../store/recovery.thunk';

export function DiaryRecoveryScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [recoverFromBackup] = useRecoverFromBackupMutation();
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  function retryOpening(): void {
    setRetryStatus('pending');
    dispatch(reopenDiary()).catch(() => setRetryStatus('failed'));
  }

  const header = (
    <HeaderBar>
      <BrandMark />
      <AppText size="heading">{displayName}</AppText>
    </HeaderBar>
  );
  return (
    <ScrollScreen header={header} testID="diary-recovery-screen">
      <RecoveryNotice />
      {retryStatus === 'failed' && <Banner message={t('recovery.retryFailed')} tone="danger" />}
      <Button isBusy={retryStatus === 'pending'} label={t('common.retry')} onPress={retryOpening} />
      <SectionTitle title={t('recovery.alternatives')} />
      <RuledCard>
        <RestoreRow
          notice={t('recovery.restoreNotice')}
          onRestore={request => recoverFromBackup(request).unwrap()}
          onRestored={retryOpening}
        />
        <EmptyDiaryRow onArchived={retryOpening} />
      </RuledCard>
    </ScrollScreen>
  );
}
