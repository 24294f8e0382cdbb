import { createContext } from 'react';
import type { ScaledSize } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

export const WindowSizeContext = createContext<ScaledSize | null>(null);

export function useWindowSize(): ScaledSize {
  return useRequiredContext(WindowSizeContext, 'WindowSizeContext');
}
