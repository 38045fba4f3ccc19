import type { Voice } from "./fieldSchemas";
import type { FieldIssue, FieldPath } from "./readYamlFile";
import type { ModuleSource, Speaker } from "./sourceSchemas";
import { listSpeakers } from "./sourceSelectors";
import { findUnknownIds, type Reference } from "./validateReferences";

export function listSpeakerReferences(lines: { speaker: string }[], path: FieldPath): Reference[] {
  return lines.map(({ speaker }, index) => ({ id: speaker, path: [...path, index, "speaker"] }));
}

/** A listener cannot tell two speakers with the same voice apart. */
function findSharedVoices(references: Reference[], speakers: Speaker[]): FieldIssue[] {
  const speakerIdsByVoice = new Map<Voice, string>();
  const issues: FieldIssue[] = [];
  for (const { id, voice } of speakers) {
    const reference = references.find((candidate) => candidate.id === id);
    if (!reference) continue;
    const otherId = speakerIdsByVoice.get(voice) ?? id;
    speakerIdsByVoice.set(voice, otherId);
    if (otherId === id) continue;
    const message = `"${id}" and "${otherId}" have the same voice "${voice}" in one exercise`;
    issues.push({ path: reference.path, message });
  }
  return issues;
}

export function validateSpeakers(module: ModuleSource, cast: Speaker[]): FieldIssue[] {
  const speakers = listSpeakers(cast, module);
  const referencesByExercise = module.audioExercises.map(({ lines }, index) =>
    listSpeakerReferences(lines, ["audioExercises", index, "lines"]),
  );
  const blockReferences = module.pages.flatMap(({ blocks }, pageIndex) =>
    blocks.flatMap((block, index) =>
      block.type === "dialogue"
        ? listSpeakerReferences(block.lines, ["pages", pageIndex, "blocks", index, "lines"])
        : [],
    ),
  );
  const sceneReferences = module.videos.flatMap(({ scenes }, videoIndex) =>
    scenes.flatMap(({ steps }, index) =>
      listSpeakerReferences(steps, ["videos", videoIndex, "scenes", index, "steps"]),
    ),
  );
  const references = [...blockReferences, ...referencesByExercise.flat(), ...sceneReferences];
  return [
    ...findUnknownIds(references, speakers),
    ...referencesByExercise.flatMap((exercise) => findSharedVoices(exercise, speakers)),
  ];
}
