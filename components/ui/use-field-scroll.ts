import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { LayoutChangeEvent } from 'react-native';

/** Scrolls the enclosing form to the offset `y` of its content. */
export const FormScrollContext = createContext<((y: number) => void) | null>(null);

/**
 * Scrolls to a field that has no text input when its picker unfolds, and when validation focuses
 * it through `fieldRef`. Returns the `onLayout` of the field, a direct child of the form.
 */
export function useFieldScroll(
  fieldRef: RefCallBack,
  isOpen: boolean,
): (event: LayoutChangeEvent) => void {
  const scrollTo = useContext(FormScrollContext);
  const layoutRef = useRef({ y: 0, height: 0 });
  useImperativeHandle(fieldRef, () => ({ focus: () => scrollTo?.(layoutRef.current.y) }));

  return ({ nativeEvent: { layout } }) => {
    if (isOpen && layout.height > layoutRef.current.height) scrollTo?.(layout.y);
    layoutRef.current = layout;
  };
}
