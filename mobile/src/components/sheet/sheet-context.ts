import { noop } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';

interface SheetControls {
  /** Closes the sheet, after a question if it has unsaved input. */
  requestClose: () => void;
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void;
}

export const SheetContext = createContext<SheetControls>({ requestClose: noop, setHasUnsavedInput: noop });

/** While `hasUnsavedInput` is true, the enclosing sheet asks before it closes. */
export function useCloseGuard(hasUnsavedInput: boolean): void {
  const { setHasUnsavedInput } = use(SheetContext);
  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}
