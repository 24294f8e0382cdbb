import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { BrandMark } from '../BrandMark';
import { ListRow } from '../ListRow';
import { RuledCard } from '../RuledCard';
import { SectionTitle } from '../SectionTitle';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t('settings.about')} />
      <RuledCard>
        <ListRow
          caption={t('settings.sourcesCaption')}
          icon="book-open-variant"
          title={t('sources.title')}
          onPress={() => navigation.navigate('Sources')}
        />
        <ListRow
          caption={t('settings.disclaimer.message')}
          icon="information-outline"
          title={t('settings.disclaimer.title')}
        />
      </RuledCard>
      <Box row gap="sm" justify="center" paddingY="sm">
        <BrandMark size={28} />
        <AppText color="muted" size="caption">
          {t('settings.version', { version })}
        </AppText>
      </Box>
    </>
  );
}
