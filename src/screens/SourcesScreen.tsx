import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { ScrollScreen } from '../components/Screen';
import { CreditSection } from '../components/Sources/CreditSection';
import { FONT_CREDITS, SUPPLEMENT_CREDITS } from '../data/credit.data';
import { CITATIONS } from '../data/intake.data';
import { FOOD_TABLE_CREDITS } from '../data/source.data';

export function SourcesScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title={t('sources.title')} />} testID="sources-screen">
      <CreditSection
        credits={FOOD_TABLE_CREDITS.map(({ name, publisher, edition, terms, url }) => ({
          name,
          details: [`${edition} · ${publisher}`, url],
          terms: terms.kind === 'license' ? terms.name : t(`sources.terms.${terms.kind}`),
        }))}
        note={t('sources.tables.note')}
        title={t('sources.tables.title')}
      />
      <CreditSection
        credits={SUPPLEMENT_CREDITS.map(({ name, publisher, edition }) => ({
          name,
          details: [`${edition} · ${publisher}`],
        }))}
        note={t('sources.supplements.note', { label: t('search.sources.curated') })}
        title={t('sources.supplements.title')}
      />
      <CreditSection
        credits={Object.values(CITATIONS).map(({ shortForm, work }) => ({
          name: shortForm,
          details: [work],
        }))}
        title={t('sources.references')}
      />
      <CreditSection
        credits={FONT_CREDITS.map(({ name, publisher, license, url }) => ({
          name,
          details: [publisher, url],
          terms: license,
        }))}
        title={t('sources.fonts')}
      />
    </ScrollScreen>
  );
}
