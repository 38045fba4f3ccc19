import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { findControl, openTab, pressControl } from "./userActions";

/** Presses the tile or row whose label starts with `title`. */
export function pressItem(title) {
  return pressControl(new RegExp(`^${title}, `));
}

export async function openModuleList() {
  await openTab("Practise");
  await pressItem("A1.1");
}

export async function openGameGrid(unitTitle) {
  await openModuleList();
  await pressItem(unitTitle);
}

export async function startGame(unitTitle, gameName) {
  await openGameGrid(unitTitle);
  await pressItem(gameName);
}

export async function startQuiz(modeName) {
  await openGameGrid("Thema 1");
  await pressControl(/^Quiz · /);
  await pressControl(modeName, "radio");
  await pressControl("Start");
}

export async function answerRound(optionName) {
  await pressControl(optionName);
  await pressControl("Continue");
}

/** Plays one round per entry of a game that shows one picture and draws its words at random. */
export async function answerRounds(optionNamesByTranslation) {
  const roundCount = Object.keys(optionNamesByTranslation).length;
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    const { props } = await screen.findByRole("img", { name: /^Picture: / });
    await answerRound(optionNamesByTranslation[props["aria-label"].replace("Picture: ", "")]);
  }
}

export async function pressControls(names) {
  for (const name of names) await pressControl(name);
}

/** Delivers one press to each of the controls before React renders again. */
export async function pressWithinOneFrame(names) {
  const controls = [];
  for (const name of names) controls.push(await findControl(name));
  act(() => controls.forEach((control) => fireEvent.press(control)));
}

export function listAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
}
