import { useIsVeryLargeText } from '../hooks/useIsVeryLargeText';
import { AppText } from './AppText';
import { Box } from './Box';

interface BarTitleProps {
  title: string;
  subtitle?: string;
  size?: 'heading' | 'title';
}

/** The title of a screen or a sheet. It fills the space between the bar's buttons. */
export function BarTitle({ title, subtitle, size = 'heading' }: BarTitleProps) {
  const isVeryLargeText = useIsVeryLargeText();
  return (
    <Box fill>
      <AppText numberOfLines={3} role="heading" size={isVeryLargeText ? 'bar' : size}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText color="muted" size={isVeryLargeText ? 'bar' : 'caption'} weight="regular">
          {subtitle}
        </AppText>
      )}
    </Box>
  );
}
