import { useState } from "react";
import { Vibration } from "react-native";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import type { Page } from "@/src/data/contentSchemas";
import type { TextBox } from "@/src/domain/pageMatching";
import {
  applyFrame,
  assumePageInFrame,
  getPageToOpen,
  initialScanState,
  markPageOpened,
} from "@/src/domain/scanState";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useSetting } from "@/src/hooks/useSettings";

const VIBRATION_DURATION_MS = 60;

type PageScan = {
  matchedPages: Page[];
  handleFrameRead(textBoxes: TextBox[]): void;
  openPage(page: Page): void;
};

/** Matches frames against `pages`, and opens the Page Hub of a new match. */
export function usePageScan(pages: Page[]): PageScan {
  const navigation = useRootNavigation();
  const { trackEvent } = useRuntime();
  const [scanState, setScanState] = useState(initialScanState);
  const lastPageId = useSetting("lastPageId");
  const [previousLastPageId, setPreviousLastPageId] = useState(lastPageId);
  if (lastPageId !== previousLastPageId) {
    setPreviousLastPageId(lastPageId);
    const lastPage = pages.find(({ id }) => id === lastPageId);
    if (lastPage) setScanState(assumePageInFrame(scanState, lastPage));
  }

  function openPage(page: Page): void {
    setScanState((state) => markPageOpened(state, page.id));
    trackEvent("page_scanned");
    navigation.navigate("PageHub", { pageId: page.id });
  }

  function handleFrameRead(textBoxes: TextBox[]): void {
    const nextState = applyFrame(scanState, textBoxes, pages);
    setScanState(nextState);
    const page = getPageToOpen(nextState);
    if (!page) return;
    Vibration.vibrate(VIBRATION_DURATION_MS);
    openPage(page);
  }

  return { matchedPages: scanState.matchedPages, handleFrameRead, openPage };
}
