import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { startTestRuntime } from "@/dev/testing/testRuntime";
import { PageRow } from "@/src/components/book/PageRow";
import { ShortcutCard } from "@/src/components/book/ShortcutCard";
import { VolumeGrid } from "@/src/components/book/VolumeGrid";
import { PageHubHeader } from "@/src/components/page/PageHubHeader";
import { ModuleStatistics } from "@/src/components/progress/ModuleStatistics";
import { Grid } from "@/src/components/ui/Grid";
import { Picture } from "@/src/components/ui/Picture";
import { locatePage } from "@/src/data/catalog";

describe.each([
  { fontScale: 1, pictureCount: 1, columnCount: 4 },
  { fontScale: 2, pictureCount: 0, columnCount: 2 },
])("at fontScale $fontScale", ({ fontScale, pictureCount, columnCount }) => {
  const window = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...window, fontScale } }));
  afterAll(() => Dimensions.set({ window }));

  test(`the picture count of Page Hub's header is ${pictureCount}`, async () => {
    const { catalog, wrapper } = await startTestRuntime();

    render(<PageHubHeader location={locatePage(catalog, "a1-1-p4")} />, { wrapper });

    expect(screen.UNSAFE_queryAllByType(Picture)).toHaveLength(pictureCount);
  });

  test(`a module's statistics have ${columnCount} columns`, async () => {
    const { wrapper } = await startTestRuntime();

    render(<ModuleStatistics moduleId="a1-1-m1" />, { wrapper });

    expect(screen.UNSAFE_getByType(Grid).props.columnCount).toBe(columnCount);
  });
});

test("a control has the German language only if its title is German", async () => {
  const { catalog, wrapper } = await startTestRuntime();
  const location = locatePage(catalog, "a1-1-p4");

  render(
    <>
      <ShortcutCard heading="Last opened" title="Lektion 4" location={location} />
      <VolumeGrid />
      <PageRow page={location.page} />
      <PageRow page={{ ...location.page, title: undefined }} />
    </>,
    { wrapper },
  );

  const languages = [/^Last opened/, /^A1.1, Hallo!/, /^Lektion 4, /, /^Page 4/].map(
    (name) => screen.getByRole("button", { name }).props.accessibilityLanguage,
  );
  expect(languages).toEqual(["de-DE", "de-DE", "de-DE", undefined]);
});
