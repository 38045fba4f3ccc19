import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { RootStackParams } from "./routes";

/** Works in any screen, because an action that a nested navigator cannot handle reaches the root. */
export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
