import assert from "node:assert";

import { type AppDriver, createLabelPattern } from "@/e2e/support/AppDriver";
import { VOLUME_CODES, type VolumeCode } from "@/src/data/contentSchemas";

import type { ScreenFlow, ScreenState } from "./screenFlow";

function findListeningPage({ course: { catalog } }: AppDriver, code: VolumeCode) {
  const volume = catalog.volumes.find((candidate) => candidate.code === code);
  const page = volume?.pages.find(
    ({ audioIds, wordIds }) => audioIds.length > 0 && wordIds.length > 0,
  );
  assert(volume && page, `Volume "${code}" has no page with an audio exercise and words`);
  return { volume, page, audioExercise: catalog.audioExercisesById.get(page.audioIds[0])! };
}

function listVolumeStates(code: VolumeCode): ScreenState[] {
  const prefix = code.toLowerCase().replace(".", "-");
  return [
    {
      name: `${prefix}-page-hub`,
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        const { volume, page } = findListeningPage(app, code);
        await app.launchApp();
        await app.openPageHub(volume, page.number);
      },
      expectedText: "Practise this module",
    },
    {
      name: `${prefix}-listening`,
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        const { page, audioExercise } = findListeningPage(app, code);
        await app.pressButtons(/^Listening exercise/);
        if (page.audioIds.length > 1) {
          await app.pressButtons(createLabelPattern(audioExercise.title));
        }
        await app.pressButtons("Pause", "Forward 5 seconds");
      },
      expectedText: "Play",
    },
    {
      name: `${prefix}-game-grid`,
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        const hasTrackList = findListeningPage(app, code).page.audioIds.length > 1;
        if (hasTrackList) await app.pressButtons("Back");
        await app.pressButtons("Back", "Practise this module");
      },
      expectedText: /^Quiz · /,
    },
    {
      name: `${prefix}-quiz-intro`,
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons(/^Quiz/),
      expectedText: "Start",
    },
  ];
}

/** The other flows show the first volume's palette. */
export const paletteFlow: ScreenFlow = {
  name: "palette",
  states: VOLUME_CODES.slice(1).flatMap(listVolumeStates),
};
