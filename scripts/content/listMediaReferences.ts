import { existsSync } from "node:fs";

import { getMediaPath, type MediaKind } from "@/scripts/sources/mediaPaths";
import type { FieldLocator, FieldPath } from "@/scripts/sources/readYamlFile";
import type { ModuleSource, VolumeSource } from "@/scripts/sources/sourceSchemas";

const OPTIONAL_KINDS: MediaKind[] = ["exerciseSubtitles", "videoSubtitles"];

/** A record that needs one file for each of `kinds`. `source` and `fieldPath` locate its YAML. */
type MediaOwner = { id: string; kinds: MediaKind[]; source: FieldLocator; fieldPath: FieldPath };

export type MediaReference = Omit<MediaOwner, "kinds"> & { kind: MediaKind; sourcePath: string };

function listModuleOwners(source: ModuleSource): MediaOwner[] {
  const createOwners = (
    records: { id: string }[],
    path: FieldPath,
    kinds: MediaKind[],
  ): MediaOwner[] =>
    records.map(({ id }, index) => ({ id, kinds, source, fieldPath: [...path, index, "id"] }));
  return [
    { id: source.id, kinds: ["modulePicture"], source, fieldPath: ["id"] },
    ...createOwners(source.words, ["words"], ["wordPicture", "wordAudio"]),
    ...createOwners(
      source.audioExercises,
      ["audioExercises"],
      ["exerciseAudio", "exerciseSubtitles"],
    ),
    ...createOwners(source.videos, ["videos"], ["video", "videoSubtitles"]),
    ...source.selfChecks.flatMap(({ questions }, index) =>
      createOwners(questions, ["selfChecks", index, "questions"], ["questionAudio"]),
    ),
  ];
}

/** Returns the files that `volume` requires, and the optional files that exist. */
export function listMediaReferences(volume: VolumeSource): MediaReference[] {
  const owners: MediaOwner[] = [
    { id: volume.id, kinds: ["volumePicture"], source: volume, fieldPath: ["picture"] },
    ...volume.modules.flatMap(listModuleOwners),
  ];
  return owners
    .flatMap(({ kinds, ...owner }) =>
      kinds.map((kind) => ({ ...owner, kind, sourcePath: getMediaPath(volume, kind, owner.id) })),
    )
    .filter(({ kind, sourcePath }) => !OPTIONAL_KINDS.includes(kind) || existsSync(sourcePath));
}
