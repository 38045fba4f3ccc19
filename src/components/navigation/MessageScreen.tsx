import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { type MessageContent, MessageView } from "@/src/components/ui/MessageView";
import { Screen } from "@/src/components/ui/Screen";
import type { Palette } from "@/src/theme/colors";

import { useRootNavigation } from "./useRootNavigation";

type Props = MessageContent & { palette?: Palette };

/** A message whose only action is Back. */
export function MessageScreen({ palette, ...content }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen palette={palette}>
      <MessageView {...content}>
        <Button label={t("common.back")} onPress={() => navigation.goBack()} />
      </MessageView>
    </Screen>
  );
}
