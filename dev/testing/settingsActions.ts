import { screen } from "@testing-library/react-native";

import { openTab, pressControl } from "./userActions";

export async function openSettings() {
  await openTab("Progress");
  await pressControl("Settings");
}

/** Starts on Settings. */
export async function downloadVolume(volumeCode) {
  await pressControl(`Download ${volumeCode}`);
  await screen.findByLabelText(`Delete download of ${volumeCode}`);
}
