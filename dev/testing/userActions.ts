import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";

import { deviceEvents } from "./fakeDevice";
import { listPlayingPlayers } from "./fakePlayers";

export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

function canReceiveTouches(element) {
  if (!element) return true;
  return (
    StyleSheet.flatten(element.props.style)?.pointerEvents !== "none" &&
    canReceiveTouches(element.parent)
  );
}

/** Waits for an enabled control, found as a screen reader finds it. The last match is the topmost. */
export function findControl(name, role = "button") {
  return waitFor(() => {
    const control = screen.getAllByRole(role, { name, disabled: false }).at(-1);
    if (!canReceiveTouches(control)) throw new Error(`The ${role} "${name}" ignores touches`);
    return control;
  });
}

export async function pressControl(name, role = "button") {
  fireEvent.press(await findControl(name, role));
}

export function listControlLabels(name, role = "button") {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

export function openTab(name) {
  return pressControl(name, TAB_ROLE);
}

export async function typePageNumber(pageNumber) {
  for (const digit of String(pageNumber)) await pressControl(new RegExp(`^${digit}$`));
  await pressControl("Open");
}

/** Starts on Scan. */
export async function openPage(pageNumber) {
  await pressControl("Type page number");
  await typePageNumber(pageNumber);
  await screen.findByRole("heading", { name: `Page ${pageNumber}` });
}

export function setAppState(state) {
  act(() => void deviceEvents.emit("appState", state));
}

export function pressAndroidBack() {
  act(() => void deviceEvents.listeners("back").findLast((listener) => listener()));
}

/** Waits until exactly one player is playing and its URI matches `uriPattern`, and returns it. */
export function findPlayingPlayer(uriPattern) {
  return waitFor(() => {
    const players = listPlayingPlayers();
    expect(players.map(({ uri }) => uri)).toEqual([expect.stringMatching(uriPattern)]);
    return players[0];
  });
}

export function listTabLabels() {
  return screen
    .getAllByRole(TAB_ROLE)
    .filter(({ props }) => props.accessibilityState.selected !== undefined)
    .map(({ props }) => props.accessibilityLabel);
}
