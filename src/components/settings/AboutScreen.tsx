import Constants from "expo-constants";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { AppText, Caption, SectionLabel } from "@/src/components/ui/AppText";
import { Card, CardDivider } from "@/src/components/ui/Card";
import { ListRow, PressableRow } from "@/src/components/ui/ListRow";
import { Mascot } from "@/src/components/ui/Mascot";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { ScrollContent } from "@/src/components/ui/ScrollContent";

const PRIVACY_TOPICS = ["accounts", "camera", "progress", "statistics"] as const;
const CREDIT_TOPICS = ["texts", "voice", "pictures", "font"] as const;

type Topic = (typeof PRIVACY_TOPICS | typeof CREDIT_TOPICS)[number];

function TopicCard({ topics }: { topics: readonly Topic[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {topics.map((topic, index) => (
        <Fragment key={topic}>
          {index > 0 && <CardDivider />}
          <ListRow
            title={t(`about.${topic}Title`)}
            titleVariant="bodyBold"
            subtitle={t(`about.${topic}Body`)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export function AboutScreen({ navigation }: RootScreenProps<"About">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("about.title")} />
      <ScrollContent>
        <Mascot name="readingMascot" size={140} />
        <View>
          <AppText variant="heading" isCentered isGerman>
            {t("common.appName")}
          </AppText>
          <Caption isCentered>
            {t("about.version", { version: Constants.expoConfig?.version })}
          </Caption>
        </View>
        <SectionLabel>{t("settings.privacy")}</SectionLabel>
        <TopicCard topics={PRIVACY_TOPICS} />
        <SectionLabel>{t("about.credits")}</SectionLabel>
        <TopicCard topics={CREDIT_TOPICS} />
        <Card>
          <PressableRow
            title={t("about.licenses")}
            titleVariant="bodyBold"
            onPress={() => navigation.navigate("Licenses")}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
