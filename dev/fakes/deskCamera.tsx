import axios from "axios";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "@/src/components/ui/AppText";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { Grid } from "@/src/components/ui/Grid";
import type { TextBox } from "@/src/domain/pageMatching";
import { useObservable } from "@/src/hooks/useObservable";
import { colors } from "@/src/theme/colors";
import { createObservable } from "@/src/utils/observable";

import { createFakeCamera, type FakeCamera, type FakeCameraState } from "./fakeCamera";

type DeskPage = { volumeId: string; volumeCode: string; number: number };

const DESK_PAGES: DeskPage[] = [
  { volumeId: "a1-1", volumeCode: "A1.1", number: 14 },
  { volumeId: "a1-2", volumeCode: "A1.2", number: 4 },
  { volumeId: "a2-1", volumeCode: "A2.1", number: 10 },
  { volumeId: "a2-2", volumeCode: "A2.2", number: 16 },
];

/** A fake camera above a desk. Tapping one of the book's pages puts it under the camera. */
export function createDeskCamera(serverUrl: string, state: FakeCameraState): FakeCamera {
  const heldPage = createObservable<DeskPage | null>(null);

  function getPageUrl({ volumeId, number }: DeskPage): string {
    return `${serverUrl}/dev/pages/${volumeId}/${number}`;
  }

  async function holdPage(page: DeskPage): Promise<void> {
    state.textBoxes = (await axios.get<TextBox[]>(`${getPageUrl(page)}/text-boxes`)).data;
    heldPage.setValue(page);
  }

  function releasePage(): void {
    state.textBoxes = [];
    heldPage.setValue(null);
  }

  function renderPage(page: DeskPage, label: string, onPress: () => void): ReactNode {
    return (
      <FlatPressable key={label} label={label} style={styles.page} onPress={onPress}>
        <Image
          source={`${getPageUrl(page)}/image.jpg`}
          accessibilityLabel=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </FlatPressable>
    );
  }

  function Desk(): ReactNode {
    const page = useObservable(heldPage, (value) => value);
    return (
      <SafeAreaView edges={["top"]} style={[StyleSheet.absoluteFill, styles.desk]}>
        <AppText variant="captionBold" color={colors.onDark} isCentered>
          {page ? "Tap the page to put it away" : "Tap a page to scan it"}
        </AppText>
        <Grid columnCount={page ? 1 : 2} style={styles.pages}>
          {page
            ? [renderPage(page, "Put the page away", releasePage)]
            : DESK_PAGES.map((deskPage) =>
                renderPage(deskPage, `Hold ${deskPage.volumeCode} page ${deskPage.number}`, () =>
                  holdPage(deskPage),
                ),
              )}
        </Grid>
      </SafeAreaView>
    );
  }

  return createFakeCamera(state, Desk);
}

const styles = StyleSheet.create({
  desk: {
    gap: 8,
    paddingTop: 92,
    paddingBottom: 176,
    paddingHorizontal: 44,
    backgroundColor: "#5B4636",
  },
  pages: { flex: 1, width: "100%", maxWidth: 440, alignSelf: "center" },
  page: { flex: 1, transform: [{ rotate: "-1.5deg" }] },
});
