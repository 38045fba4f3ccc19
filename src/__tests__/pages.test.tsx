import { fireEvent, render, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { Image } from "expo-image";

import { device } from "@/dev/testing/fakeDevice";
import { listPlayingPlayers } from "@/dev/testing/fakePlayers";
import { createMediaUrl } from "@/dev/testing/fixtureCourse";
import { launchApp } from "@/dev/testing/testApp";
import { startTestRuntime } from "@/dev/testing/testRuntime";
import {
  findPlayingPlayer,
  listControlLabels,
  openPage,
  openTab,
  pressControl,
  setAppState,
  typePageNumber,
} from "@/dev/testing/userActions";
import { Icon } from "@/src/components/ui/Icon";
import { Picture } from "@/src/components/ui/Picture";
import { FavouriteButton } from "@/src/components/words/FavouriteButton";

jest.mock("expo-haptics");

describe("page entry", () => {
  async function openPageEntry() {
    await launchApp();
    await pressControl("Type page number");
  }

  test("offers the nearest pages for a page without content", async () => {
    await openPageEntry();

    await typePageNumber(9);

    expect(screen.getByRole("alert")).toHaveTextContent("This page has no digital content");
    expect(listControlLabels(/^Open page/)).toEqual(["Open page 8", "Open page 10"]);
  });

  test("opens a page on a full disk without a save error", async () => {
    await launchApp();
    device.failingWritePattern = /settings/;

    await openPage(4);

    expect(screen.queryByText(/^That couldn’t be saved/)).toBeNull();
  });

  test("starts a new number after an error", async () => {
    await openPageEntry();
    await typePageNumber(88);

    await typePageNumber(4);

    expect(await screen.findByRole("heading", { name: "Page 4" })).toBeOnTheScreen();
  });
});

describe("Page Hub", () => {
  test("disables a tile without items", async () => {
    await launchApp();

    await openPage(5);

    expect(screen.getByRole("button", { name: /^Videos, 0/ })).toBeDisabled();
  });

  test.each([
    [8, /^Next page/, "Page 10"],
    [10, /^Previous page/, "Page 8"],
  ])(
    "on page %i, %s skips the page without content",
    async (pageNumber, linkName, expectedTitle) => {
      await launchApp();
      await openPage(pageNumber);

      await pressControl(linkName);

      expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    },
  );
});

test("a placeholder replaces a picture that fails to load", async () => {
  const { wrapper } = await startTestRuntime();
  render(<Picture url={createMediaUrl("ball", "webp")} />, { wrapper });

  fireEvent(screen.UNSAFE_getByType(Image), "error");

  expect(screen.UNSAFE_getByType(Icon).props.name).toBe("picture");
});

describe("Book", () => {
  test("lists a module's pages with their media counts", async () => {
    await launchApp();
    await openTab("Book");
    await pressControl(/^A1.1, Hallo!/);

    await pressControl(/^Thema 1/);

    expect(listControlLabels(/^Lektion/)).toEqual([
      "Lektion 4, Page 4, 1 video, 2 listening exercises, 3 words",
      "Lektion 5, Page 5, 1 listening exercise, 1 word",
    ]);
  });

  test("leads to the last opened page after a relaunch", async () => {
    const app = await launchApp();
    await openPage(6);
    await app.relaunch();
    await openTab("Book");

    await pressControl(/^Last opened/);

    expect(await screen.findByRole("heading", { name: "Page 6" })).toBeOnTheScreen();
  });
});

describe("Words", () => {
  async function openWords(pageNumber) {
    const app = await launchApp();
    await openPage(pageNumber);
    await pressControl(/^Words/);
    return app;
  }

  test("plays only the word that was tapped last", async () => {
    await openWords(4);
    await pressControl(/^der Rucksack/);
    await findPlayingPlayer(/backpack/);

    await pressControl("die Schere, die Scheren");

    expect((await findPlayingPlayer(/m4a$/)).uri).toContain("scissors");
  });

  test.each([
    ["the screen", () => pressControl("Back")],
    ["the app", () => setAppState("background")],
  ])("stops the word on leaving %s", async (_, leave) => {
    await openWords(4);
    await pressControl(/^die Schere/);
    await findPlayingPlayer(/scissors/);

    await leave();

    expect(listPlayingPlayers()).toEqual([]);
  });

  test("says so when a word cannot play", async () => {
    const app = await openWords(4);
    app.server.setFault({ type: "status", statusCode: 404 });

    await pressControl(/^die Schere/);

    expect(await screen.findByText("No sound. Tap to retry.")).toBeOnTheScreen();
  });

  test("marks a plural-only noun", async () => {
    await openWords(8);

    expect(listControlLabels(/^die Eltern/)).toEqual(["die Eltern, plural"]);
  });

  test("keeps a favourite after a relaunch", async () => {
    const app = await openWords(4);
    await pressControl("Favourite: die Schere", "checkbox");
    await screen.findByRole("checkbox", { checked: true });

    await app.relaunch();
    await openPage(4);
    await pressControl(/^Words/);

    expect(screen.getByRole("checkbox", { name: "Favourite: die Schere" })).toBeChecked();
  });

  test("marking a favourite gives haptic feedback", async () => {
    const { catalog, wrapper } = await startTestRuntime();
    render(<FavouriteButton word={catalog.wordsById.get("scissors")} />, { wrapper });

    await pressControl("Favourite: die Schere", "checkbox");

    await screen.findByRole("checkbox", { checked: true });
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test("reports a favourite that cannot be stored and leaves it unmarked", async () => {
    await openWords(4);
    device.failingWritePattern = /favourites/;

    await pressControl("Favourite: die Schere", "checkbox");

    expect(await screen.findByRole("alert")).toHaveTextContent(/^That couldn’t be saved/);
    expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
  });

  test("a card reveals its translation on a tap", async () => {
    await openWords(4);
    await pressControl("Open card: die Schere");
    expect(screen.queryByText("scissors")).toBeNull();

    await pressControl("Translation");

    expect(screen.getByText("scissors")).toBeOnTheScreen();
  });

  test("Next shows the following card", async () => {
    await openWords(4);
    await pressControl("Open card: die Schere");

    await pressControl("Next");

    expect(screen.getByRole("heading", { name: "das Lineal" })).toBeOnTheScreen();
  });
});
