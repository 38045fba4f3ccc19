import keyBy from "lodash/keyBy";
import type { ReactElement } from "react";

import { Box } from "@/scripts/media/book/blocks/Box";
import { Picture } from "@/scripts/media/templates/Picture";
import type { Speaker, VolumeSource } from "@/scripts/sources/sourceSchemas";

import { BookPage } from "./BookPage";

const APP_STEPS = [
  {
    picture: "noto:mobile-phone",
    german: "Scanne die Seite.",
    english: "Point the app’s camera at a page, or type its number.",
  },
  {
    picture: "noto:clapper-board",
    german: "Schau das Video.",
    english: "Its title is at the top of the page.",
  },
  {
    picture: "noto:headphone",
    german: "Hör den Track.",
    english: "Its number is next to the task.",
  },
  {
    picture: "noto:puzzle-piece",
    german: "Spiel und übe.",
    english: "Learn the words with games, then take the quiz.",
  },
];

type Props = { volume: VolumeSource; pageNumber: number; cast: Speaker[] };

export function IntroductionPage({ volume, pageNumber, cast }: Props): ReactElement {
  const speakersById = keyBy(cast, "id");
  return (
    <BookPage volume={volume} pageNumber={pageNumber} title="Das sind wir">
      <div className="introductions">
        {volume.introductions.map(({ speaker, text }) => (
          <div className="introduction" key={speaker}>
            <Picture picture={speakersById[speaker].picture} />
            <div>
              <h3>{speakersById[speaker].name}</h3>
              <p>{text}</p>
            </div>
          </div>
        ))}
      </div>
      <section>
        <h2 className="section-title">So lernst du mit Buch und App</h2>
        <div className="pictures app-steps">
          {APP_STEPS.map(({ picture, german, english }) => (
            <figure key={picture}>
              <Picture picture={picture} />
              <figcaption>
                <strong>{german}</strong>
                <p lang="en">{english}</p>
              </figcaption>
            </figure>
          ))}
        </div>
      </section>
      <div className="full-row">
        <Box
          type="box"
          kind="tip"
          title="Jeder Artikel hat eine Farbe"
          rows={[["Blau: {der:der} Vogel", "Rot: {die:die} Schule", "Grün: {das:das} Buch"]]}
          lines={["Unter dem Nomen steht der Plural: die Vögel, die Schulen, die Bücher."]}
        />
      </div>
    </BookPage>
  );
}
