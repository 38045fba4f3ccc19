import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { startGame, startQuiz } from "@/dev/testing/practiceActions";
import { launchApp } from "@/dev/testing/testApp";
import { findControl, openPage, pressAndroidBack, pressControl } from "@/dev/testing/userActions";

test("closes page entry", async () => {
  await launchApp();
  await pressControl("Type page number");
  await screen.findByText("Which page?");

  pressAndroidBack();

  expect(screen.queryByText("Which page?")).toBeNull();
});

test("returns from full screen to the portrait player", async () => {
  const app = await launchApp();
  const { lockLandscape, lockPortrait } = app.services.screenOrientation;
  await openPage(4);
  await pressControl(/^Video, /);
  await pressControl("Full screen");

  pressAndroidBack();

  expect(screen.getByRole("button", { name: "Full screen" })).toBeOnTheScreen();
  expect(lockPortrait.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    lockLandscape.mock.invocationCallOrder[0],
  );
});

test("leaves a game once that is confirmed", async () => {
  await launchApp();
  await startGame("Thema 1", "der die das");

  pressAndroidBack();
  await pressControl("Leave");

  expect(await screen.findByRole("heading", { name: "Thema 1" })).toBeOnTheScreen();
});

test("asks before leaving a quiz", async () => {
  await launchApp();
  await startQuiz("Normal");

  pressAndroidBack();

  expect(await findControl("Leave")).toBeOnTheScreen();
});

test("cancels a dialog", async () => {
  await launchApp();
  await startGame("Thema 1", "der die das");
  await pressControl("Close");

  // Android delivers Back to an open Modal, not to BackHandler.
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(screen.queryByText("Leave")).toBeNull();
  expect(screen.getByRole("progressbar", { name: "Round 1 of 3" })).toBeOnTheScreen();
});
