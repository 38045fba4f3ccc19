import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, SecondaryButton } from "@/src/components/ui/Button";
import { useRuntime } from "@/src/hooks/useRuntime";

import { CameraMessage } from "./CameraMessage";
import { Scanner } from "./Scanner";

const PERMISSION_QUERY_KEY = ["cameraPermission"];

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const { camera, queryClient } = useRuntime();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const permission = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => camera.getPermission(),
    // The user may have changed it in the system settings.
    refetchOnWindowFocus: "always",
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: (response) => queryClient.setQueryData(PERMISSION_QUERY_KEY, response),
    onError: () => setHasCameraFailed(true),
    meta: { isErrorToastSuppressed: true },
  });

  function handleRetry(): void {
    setHasCameraFailed(false);
    void permission.refetch();
  }

  if (hasCameraFailed || permission.isError) {
    return (
      <CameraMessage cause="failed">
        <Button icon="retry" label={t("common.retry")} onPress={handleRetry} />
      </CameraMessage>
    );
  }
  if (!permission.data) return null;
  if (permission.data.status === "undetermined") {
    return (
      <CameraMessage cause="undetermined">
        <Button icon="camera" label={t("scan.start")} onPress={() => requestPermission()} />
      </CameraMessage>
    );
  }
  if (permission.data.status === "denied") {
    return (
      <CameraMessage cause="denied">
        <Button label={t("scan.openSettings")} onPress={() => camera.openSystemSettings()} />
        {permission.data.canAskAgain && (
          <SecondaryButton label={t("scan.askAgain")} onPress={() => requestPermission()} />
        )}
      </CameraMessage>
    );
  }
  return <Scanner onFailure={() => setHasCameraFailed(true)} />;
}
