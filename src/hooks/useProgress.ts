import { useMutation, useQueryClient, useSuspenseQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Progress } from "@/src/domain/progress";
import { favouritesQuery, progressQuery } from "@/src/services/queries";
import { deleteProgress, deleteResult, saveResult } from "@/src/storage/progressStorage";
import type { Result } from "@/src/storage/recordSchemas";

export function useProgress(): Progress {
  return useSuspenseQuery(progressQuery).data;
}

/** Stores `result` when the component mounts. */
export function useSaveResult(result: Result): { hasFailed: boolean; retrySave(): void } {
  const queryClient = useQueryClient();
  const { mutate, isError } = useMutation({
    mutationFn: saveResult,
    onSuccess: () => queryClient.invalidateQueries(progressQuery),
    meta: { isErrorToastSuppressed: true },
  });
  useEffect(() => mutate(result), [mutate, result]);
  return { hasFailed: isError, retrySave: () => mutate(result) };
}

export function useDeleteResult(): (result: Result) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteResult,
    onSuccess: () => queryClient.invalidateQueries(progressQuery),
  }).mutate;
}

export function useResetProgress(): () => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteProgress,
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries(progressQuery),
        queryClient.invalidateQueries(favouritesQuery),
      ]),
  }).mutate;
}
