import type { Nutrients } from '../../types/nutrient.type';
import { Card } from '../Card';
import { NutrientTiles } from '../NutrientTiles';
import { SectionTitle } from '../SectionTitle';

interface TotalsSectionProps {
  title: string;
  nutrients: Nutrients;
  testID?: string;
}

export function TotalsSection({ title, nutrients, testID }: TotalsSectionProps) {
  return (
    <>
      <SectionTitle title={title} />
      <Card padding="sm" testID={testID}>
        <NutrientTiles nutrients={nutrients} />
      </Card>
    </>
  );
}
