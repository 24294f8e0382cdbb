import type { ReactNode } from 'react';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useSheet } from '../../hooks/useSheet';
import type { IconName } from '../../types/icon.type';
import { Box } from '../Box';
import { ListRow } from '../ListRow';
import { OptionCard } from '../OptionCard';
import { Sheet, SheetBody } from '../Sheet';

interface Choice<Value> {
  value: Value;
  title: string;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  value: Value;
  /** Runs once the sheet has hidden, so it may open the paywall or show a toast. */
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value and opens a sheet of its choices. */
export function ChoiceRow<Value extends string | null>({
  icon,
  title,
  choices,
  value: selectedValue,
  onChange,
}: ChoiceRowProps<Value>) {
  const sheet = useSheet();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const selectedChoice = choices.find(({ value }) => value === selectedValue);

  function selectValue(value: Value): void {
    deferAction(() => onChange(value));
    sheet.close();
  }

  return (
    <>
      <ListRow caption={selectedChoice?.title} icon={icon} title={title} onPress={sheet.open} />
      <Sheet
        isVisible={sheet.isVisible}
        title={title}
        onClose={sheet.close}
        onHidden={runDeferredAction}
      >
        <SheetBody>
          <Box aria-label={title} gap="sm" role="radiogroup">
            {choices.map(({ value, ...choice }) => (
              <OptionCard
                key={String(value)}
                {...choice}
                isSelected={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </Box>
        </SheetBody>
      </Sheet>
    </>
  );
}
