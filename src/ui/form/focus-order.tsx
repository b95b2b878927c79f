import { createContext, use, useEffect, useState, type ReactNode, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FocusOrderContext = createContext<Set<InputRef> | null>(null);

/** Lets the keyboard's Next key move through the text fields inside it, in the order in which they mounted. */
export function FocusOrderProvider({ children }: { children: ReactNode }) {
  const [inputRefs] = useState(() => new Set<InputRef>());
  return <FocusOrderContext value={inputRefs}>{children}</FocusOrderContext>;
}

/** Registers the input and returns the function that focuses the one after it. */
export function useFocusOrder(inputRef: InputRef): () => void {
  const inputRefs = use(FocusOrderContext);
  useEffect(() => {
    inputRefs?.add(inputRef);
    return () => void inputRefs?.delete(inputRef);
  }, [inputRefs, inputRef]);

  return () => {
    const orderedRefs = [...(inputRefs ?? [])];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  };
}
