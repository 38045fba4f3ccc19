import type { Video, Volume, VolumeContent } from "./contentSchemas";

export function listTrackUrls({ url, subtitleUrl }: Video): string[] {
  return subtitleUrl ? [url, subtitleUrl] : [url];
}

function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Throws if `volume` or `content` refers to an id or a media URL that `content` does not define. */
export function assertReferencesResolve(volume: Volume, content: VolumeContent): void {
  const { modules, pages, videos, audioExercises, words, quizQuestions, mediaSizes } = content;

  function assertDefined(kind: string, definedKeys: string[], referencedKeys: string[]): void {
    const definedKeySet = new Set(definedKeys);
    const unknownKey = referencedKeys.find((key) => !definedKeySet.has(key));
    if (unknownKey !== undefined) {
      throw new Error(`Volume "${volume.id}" refers to the unknown ${kind} "${unknownKey}"`);
    }
  }

  const volumeIds = [...modules, ...pages].map(({ volumeId }) => volumeId);
  const moduleIds = [...pages, ...words, ...quizQuestions].flatMap(
    ({ moduleId }) => moduleId ?? [],
  );
  const wordIds = [...modules, ...pages].flatMap((record) => record.wordIds);
  const videoIds = pages.flatMap((page) => page.videoIds);
  const audioIds = pages.flatMap((page) => page.audioIds);
  const questionIds = modules.flatMap((module) => module.quizQuestionIds);
  const mediaUrls = [
    ...[volume, ...modules, ...words].map(({ imageUrl }) => imageUrl),
    ...words.map(({ audioUrl }) => audioUrl),
    ...quizQuestions.map(({ promptAudioUrl }) => promptAudioUrl),
    ...[...videos, ...audioExercises].flatMap(listTrackUrls),
  ];

  assertDefined("volume", [volume.id], volumeIds);
  assertDefined("module", listIds(modules), [...volume.moduleIds, ...moduleIds]);
  assertDefined("word", listIds(words), wordIds);
  assertDefined("video", listIds(videos), videoIds);
  assertDefined("audio exercise", listIds(audioExercises), audioIds);
  assertDefined("quiz question", listIds(quizQuestions), questionIds);
  assertDefined("media URL", Object.keys(mediaSizes), mediaUrls);
}
