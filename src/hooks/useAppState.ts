import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

export function useAppStateListener(onChange: (isActive: boolean) => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      handleChange(state === "active");
    });
    return () => subscription.remove();
  }, []);
}

export function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(AppState.currentState !== "background");
  useAppStateListener(setIsActive);
  return isActive;
}
