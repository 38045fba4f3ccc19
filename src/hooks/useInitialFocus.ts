import { type RefObject, useEffect, useRef } from "react";
import type { Text } from "react-native";

import { useRuntime } from "./useRuntime";

/** Moves the screen reader to the referenced text on mount, for content that replaces its focus. */
export function useInitialFocus(): RefObject<Text | null> {
  const { screenReader } = useRuntime();
  const textRef = useRef<Text>(null);
  useEffect(() => {
    if (textRef.current) screenReader.moveFocus(textRef.current);
  }, [screenReader]);
  return textRef;
}
