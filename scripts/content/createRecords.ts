import type { ModuleSource, Speaker } from "@/scripts/sources/sourceSchemas";
import { indexSpeakers, listQuestions } from "@/scripts/sources/sourceSelectors";
import type { AudioExercise, Module, QuizQuestion, Video, Word } from "@/src/data/contentSchemas";

import type { VolumeMedia } from "./readVolumeMedia";

export function createModule(module: ModuleSource, media: VolumeMedia, volumeId: string): Module {
  return {
    id: module.id,
    volumeId,
    number: module.number,
    title: module.title,
    imageUrl: media.getFile("modulePicture", module.id).url,
    wordIds: module.words.map(({ id }) => id),
    quizQuestionIds: listQuestions(module).map(({ id }) => id),
  };
}

export function createWords(module: ModuleSource, media: VolumeMedia): Word[] {
  return module.words.map((word) => ({
    id: word.id,
    moduleId: module.id,
    lemma: word.lemma,
    article: word.article,
    plural: word.plural,
    isPluralOnly: word.isPluralOnly,
    example: word.example,
    translations: word.translations,
    imageUrl: media.getFile("wordPicture", word.id).url,
    audioUrl: media.getFile("wordAudio", word.id).url,
  }));
}

export function createVideos(module: ModuleSource, media: VolumeMedia): Video[] {
  return module.videos.map(({ id, title }) => {
    const { url, durationSec } = media.getFile("video", id);
    const subtitleUrl = media.getOptionalFile("videoSubtitles", id)?.url;
    return { id, title, url, durationSec, subtitleUrl };
  });
}

export function createAudioExercises(
  module: ModuleSource,
  media: VolumeMedia,
  cast: Speaker[],
): Omit<AudioExercise, "trackNumber">[] {
  const speakersById = indexSpeakers(cast, module);
  return module.audioExercises.map(({ id, title, lines }) => {
    const { url, durationSec } = media.getFile("exerciseAudio", id);
    const subtitleUrl = media.getOptionalFile("exerciseSubtitles", id)?.url;
    const transcript = lines
      .map(({ speaker, text }) => `${speakersById[speaker].name}: ${text}`)
      .join("\n");
    return { id, title, url, durationSec, subtitleUrl, transcript };
  });
}

export function createQuizQuestions(module: ModuleSource, media: VolumeMedia): QuizQuestion[] {
  return listQuestions(module).map((question) => {
    const { id, prompt, answer } = question;
    const promptAudioUrl = media.getFile("questionAudio", id).url;
    const commonFields = { id, moduleId: module.id, promptText: prompt, promptAudioUrl, answer };
    if (question.type === "build") {
      return { ...commonFields, type: "build", tokens: question.tiles };
    }
    const { options } = question;
    return { ...commonFields, type: "choice", options, correctIndex: options.indexOf(answer) };
  });
}
