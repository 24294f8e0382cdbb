import { useTranslation } from 'react-i18next';
import { BackupSection } from '../components/Backup/BackupSection';
import { Header } from '../components/Header';
import { PlusSection } from '../components/Paywall/PlusSection';
import { RuledCard } from '../components/RuledCard';
import { ScrollScreen } from '../components/Screen';
import { AboutSection } from '../components/Settings/AboutSection';
import { GoalsRow } from '../components/Settings/GoalsRow';
import { LanguageRow } from '../components/Settings/LanguageRow';
import { ThemeRow } from '../components/Settings/ThemeRow';
import { UnitRow } from '../components/Settings/UnitRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<Header isTab title={t('common.tabs.settings')} />}
      testID="settings-screen"
    >
      <RuledCard>
        <GoalsRow />
        <LanguageRow />
        <UnitRow />
        <ThemeRow />
      </RuledCard>
      <BackupSection />
      <PlusSection />
      <AboutSection />
    </ScrollScreen>
  );
}
