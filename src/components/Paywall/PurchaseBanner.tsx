import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PurchaseNotice } from '../../types/purchase.type';
import { Banner } from '../Banner';

const ERROR_NOTICES: PurchaseNotice[] = ['offline', 'restoreOffline', 'refused', 'failed'];

export function PurchaseBanner({ notice }: { notice: PurchaseNotice }) {
  const { t } = useTranslation();
  const message = t(`paywall.notices.${notice}`);
  const isError = ERROR_NOTICES.includes(notice);
  // `Banner` announces only errors.
  useAnnouncement(isError ? undefined : message);
  return <Banner message={message} tone={isError ? 'danger' : 'tip'} />;
}
