import { useSyncExternalStore } from "react";

import type { Observable } from "@/src/utils/observable";

/** Re-renders only when the result of `select` changes. */
export function useObservable<Value, Selection>(
  observable: Observable<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}
