import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Caption, GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { Chevron, ListRow } from "@/src/components/ui/ListRow";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import type { PageLocation } from "@/src/data/catalog";
import { volumePalettes } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";
import { joinDetails, joinLabels } from "@/src/utils/text";

type Props = {
  heading: string;
  title: string;
  detail: string;
  location: PageLocation;
  onPress(): void;
};

/** Leads back to the last opened page or to its module. */
export function ShortcutCard({ heading, title, detail, location, onPress }: Props): ReactNode {
  const { volume, module } = location;
  const subtitle = joinDetails([volume.code, detail]);
  return (
    <Card>
      <FlatPressable
        label={joinLabels([heading, title, subtitle])}
        accessibilityLanguage={GERMAN_LANGUAGE_TAG}
        onPress={onPress}
      >
        <Caption variant="label" style={styles.heading}>
          {heading}
        </Caption>
        <ListRow
          title={title}
          isTitleGerman
          subtitle={subtitle}
          leading={
            <Thumbnail
              source={{ url: (module ?? volume).imageUrl }}
              backgroundColor={volumePalettes[volume.code].light}
            />
          }
          trailing={<Chevron />}
        />
      </FlatPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: spacing.card, marginTop: spacing.gap, marginBottom: -spacing.tiny },
});
