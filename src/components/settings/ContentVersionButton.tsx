import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Caption } from "@/src/components/ui/AppText";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useCatalogUpdate } from "@/src/hooks/useCatalogUpdate";
import { joinLabels } from "@/src/utils/text";

export function ContentVersionButton(): ReactNode {
  const { t } = useTranslation();
  const version = t("settings.contentVersion", { version: useCatalog().version });
  const { mutate: checkForUpdate, status, data: hasUpdated } = useCatalogUpdate();
  const message = t(`settings.update.${hasUpdated ? "updated" : status}`);
  useAnnouncement(status === "idle" ? undefined : message);

  return (
    <FlatPressable
      label={joinLabels([version, message])}
      disabled={status === "pending"}
      style={styles.button}
      onPress={() => checkForUpdate()}
    >
      <Caption variant="captionBold" isCentered>
        {version}
      </Caption>
      <Caption variant="small" isCentered>
        {message}
      </Caption>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: "center" } });
