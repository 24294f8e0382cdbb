import { AppText } from '../AppText';
import { Box } from '../Box';
import { RuledCard } from '../RuledCard';
import { SectionTitle } from '../SectionTitle';

interface Credit {
  name: string;
  details: string[];
  terms?: string;
}

interface CreditSectionProps {
  title: string;
  note?: string;
  credits: Credit[];
}

export function CreditSection({ title, note, credits }: CreditSectionProps) {
  return (
    <>
      <SectionTitle title={title} />
      {note !== undefined && (
        <AppText color="muted" size="caption">
          {note}
        </AppText>
      )}
      <RuledCard>
        {credits.map(credit => (
          <CreditRow key={credit.name} {...credit} />
        ))}
      </RuledCard>
    </>
  );
}

function CreditRow({ name, details, terms }: Credit) {
  return (
    <Box accessible gap="xs" paddingX="xs" paddingY="sm" testID="credit">
      <AppText weight="semibold">{name}</AppText>
      <AppText selectable color="muted" size="caption">
        {details.join('\n')}
      </AppText>
      {terms !== undefined && (
        <Box
          background="tint"
          paddingX="sm"
          paddingY="xxs"
          radius="control"
          style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
        >
          <AppText color="onTint" size="caption" weight="semibold">
            {terms}
          </AppText>
        </Box>
      )}
    </Box>
  );
}
