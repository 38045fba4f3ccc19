import type { ReactElement } from "react";

import type { CourseSource, VolumeSource } from "@/scripts/sources/sourceSchemas";
import { indexSpeakers, listTrackIds } from "@/scripts/sources/sourceSelectors";

import { BookContext } from "./BookContext";
import { ANSWER_KEY_TITLE, AnswerKeyPage, paginateAnswerKey } from "./pages/AnswerKeyPage";
import { ContentsPage } from "./pages/ContentsPage";
import { CoverPage } from "./pages/CoverPage";
import { IMPRINT_TITLE, ImprintPage } from "./pages/ImprintPage";
import { IntroductionPage } from "./pages/IntroductionPage";
import { LessonPage } from "./pages/LessonPage";
import { paginateWordList, WORD_LIST_TITLE, WordListPage } from "./pages/WordListPage";

const CONTENTS_PAGE_NUMBER = 2;
const INTRODUCTION_PAGE_NUMBER = 3;
export const FIRST_LESSON_PAGE_NUMBER = 4;

type Props = { course: CourseSource; volume: VolumeSource };

export function Book({ course, volume }: Props): ReactElement {
  const wordListPages = paginateWordList(volume);
  const answerKeyPages = paginateAnswerKey(volume);
  const wordListStart =
    FIRST_LESSON_PAGE_NUMBER + volume.modules.flatMap((module) => module.pages).length;
  const answerKeyStart = wordListStart + wordListPages.length;
  const imprintPageNumber = answerKeyStart + answerKeyPages.length;
  const appendixEntries = [
    { number: wordListStart, title: WORD_LIST_TITLE },
    { number: answerKeyStart, title: ANSWER_KEY_TITLE },
    { number: imprintPageNumber, title: IMPRINT_TITLE },
  ];
  return (
    <>
      <CoverPage volume={volume} />
      <ContentsPage
        volume={volume}
        pageNumber={CONTENTS_PAGE_NUMBER}
        appendixEntries={appendixEntries}
      />
      <IntroductionPage volume={volume} pageNumber={INTRODUCTION_PAGE_NUMBER} cast={course.cast} />
      <Lessons course={course} volume={volume} />
      {wordListPages.map((entries, index) => (
        <WordListPage
          key={index}
          volume={volume}
          pageNumber={wordListStart + index}
          entries={entries}
        />
      ))}
      {answerKeyPages.map((entries, index) => (
        <AnswerKeyPage
          key={index}
          volume={volume}
          pageNumber={answerKeyStart + index}
          entries={entries}
        />
      ))}
      <ImprintPage volume={volume} pageNumber={imprintPageNumber} />
    </>
  );
}

function Lessons({ course, volume }: Props): ReactElement[] {
  const trackNumberById = new Map(listTrackIds(volume).map((id, index) => [id, index + 1]));
  return volume.modules.map((module) => {
    const speakersById = indexSpeakers(course.cast, module);
    return (
      <BookContext key={module.id} value={{ speakersById, trackNumberById }}>
        {module.pages.map((page) => (
          <LessonPage key={page.number} volume={volume} module={module} page={page} />
        ))}
      </BookContext>
    );
  });
}
