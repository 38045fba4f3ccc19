import {
  type QueryClient,
  useMutation,
  useQueryClient,
  useSuspenseQuery,
} from "@tanstack/react-query";

import { settingsQuery } from "@/src/services/queries";
import type { Settings } from "@/src/storage/recordSchemas";
import { writeSettings } from "@/src/storage/settingsStorage";

type LastLocation = Partial<Pick<Settings, "lastVolumeId" | "lastPageId">>;

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSuspenseQuery({ ...settingsQuery, select: (settings) => settings[name] }).data;
}

function applySettings(queryClient: QueryClient, changes: Partial<Settings>): Promise<Settings> {
  // A change applies even if it cannot be stored, so switching statistics off always stops them.
  const settings = queryClient.setQueryData(
    settingsQuery.queryKey,
    (previousSettings) => previousSettings && { ...previousSettings, ...changes },
  );
  // Writing every field also stores an earlier change whose write failed.
  return writeSettings(settings ?? changes);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => applySettings(queryClient, changes),
  }).mutate;
}

/** The user did not ask to store the location, so a failed write shows no error. */
export function useRememberLocation(): (location: LastLocation) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (location: LastLocation) => applySettings(queryClient, location),
    meta: { isErrorToastSuppressed: true },
  }).mutate;
}
