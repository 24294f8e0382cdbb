import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { FormatterContext } from '../hooks/useFormatter';
import { useAppSelector } from '../hooks/useStore';
import { WindowSizeContext } from '../hooks/useWindowSize';
import { selectFormatter } from '../store/language.selector';

/** Subscribes once to the values that nearly every component reads. */
export function DisplayProvider({ children }: PropsWithChildren) {
  const formatter = useAppSelector(selectFormatter);
  const windowSize = useWindowDimensions();
  return (
    <FormatterContext value={formatter}>
      <WindowSizeContext value={windowSize}>{children}</WindowSizeContext>
    </FormatterContext>
  );
}
