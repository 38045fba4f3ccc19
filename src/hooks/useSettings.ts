import { useMutation, useQueryClient, useSuspenseQuery } from "@tanstack/react-query";

import { settingsQuery } from "@/src/services/queries";
import type { Settings } from "@/src/storage/recordSchemas";
import { writeSettings } from "@/src/storage/settingsStorage";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSuspenseQuery({ ...settingsQuery, select: (settings) => settings[name] }).data;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: writeSettings,
    // A change applies even if it cannot be stored, so switching statistics off always stops them.
    onMutate: (changes) => {
      queryClient.setQueryData(
        settingsQuery.queryKey,
        (settings) => settings && { ...settings, ...changes },
      );
    },
  }).mutate;
}
