import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type Cue, parseCues } from "@/src/data/cues";
import { useRuntime } from "@/src/hooks/useRuntime";

export function useCues(subtitleUrl: string | undefined): UseQueryResult<Cue[]> {
  const { mediaLibrary } = useRuntime();
  return useQuery({
    queryKey: ["cues", subtitleUrl],
    queryFn: subtitleUrl
      ? async () => parseCues(await mediaLibrary.readText(subtitleUrl))
      : skipToken,
  });
}
