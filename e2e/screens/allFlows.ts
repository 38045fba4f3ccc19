import { bookFlow } from "./bookFlow";
import { downloadFlow } from "./downloadFlow";
import { gameErrorFlow } from "./gameErrorFlow";
import { gameFlow } from "./gameFlow";
import { launchFlow } from "./launchFlow";
import { longWordFlow } from "./longWordFlow";
import { paletteFlow } from "./paletteFlow";
import { playerFlow } from "./playerFlow";
import { progressFlow } from "./progressFlow";
import { quizFlow } from "./quizFlow";
import { scanFlow } from "./scanFlow";
import { settingsFlow } from "./settingsFlow";

/** Every screen in each of its states, for the accessibility test and the screenshot capture. */
export const SCREEN_FLOWS = [
  launchFlow,
  scanFlow,
  bookFlow,
  playerFlow,
  gameFlow,
  gameErrorFlow,
  quizFlow,
  progressFlow,
  downloadFlow,
  settingsFlow,
  longWordFlow,
  paletteFlow,
];
