import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageView } from "@/src/components/ui/MessageView";
import { Screen, TAB_SCREEN_EDGES } from "@/src/components/ui/Screen";

import { PageEntryButton } from "./PageEntryButton";

type Props = { cause: "undetermined" | "denied" | "failed"; children: ReactNode };

/** Explains why there is no preview, and always offers the page number instead. */
export function CameraMessage({ cause, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <MessageView
        mascot={cause === "undetermined" ? "readingMascot" : "puzzledMascot"}
        badge="camera"
        title={t(`scan.${cause}Title`)}
        body={t(`scan.${cause}Body`)}
      >
        {children}
        <PageEntryButton />
      </MessageView>
    </Screen>
  );
}
