import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { BrandMark } from '../BrandMark';
import { PanelDivider } from '../Divider';

interface CardFrameProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** The heading and the signature that every share card has. */
export function CardFrame({ title, subtitle, children }: CardFrameProps) {
  const { t } = useTranslation();
  return (
    <Box gap="md" padding="md">
      <Box>
        <AppText color="onPanelMuted" size="caption">
          {subtitle}
        </AppText>
        <AppText color="onPanel" role="heading" size="heading">
          {title}
        </AppText>
      </Box>
      {children}
      <Box gap="xs">
        <PanelDivider />
        <Box row wrap gap="xs" justify="space-between">
          <Box row gap="xxs">
            <BrandMark size={40} />
            <AppText color="onPanel" size="subheading">
              {t('common.appName')}
            </AppText>
          </Box>
          <AppText color="onPanelMuted" size="caption">
            {t('share.estimates')}
          </AppText>
        </Box>
      </Box>
    </Box>
  );
}
