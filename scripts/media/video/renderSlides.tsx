import path from "node:path";

import type { ReactElement, ReactNode } from "react";

import type { ModuleContext } from "@/scripts/media/moduleContext";
import { MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";
import { renderDocument } from "@/scripts/media/templates/renderDocument";
import { SERIES_TITLE } from "@/scripts/media/templates/seriesTitle";
import type { VideoSource } from "@/scripts/sources/sourceSchemas";

import { CardsScene } from "./CardsScene";
import { DialogueScene } from "./DialogueScene";
import { MASCOT_PICTURES, MascotScene } from "./MascotScene";
import type { SceneProps } from "./sceneProps";
import { SentencesScene } from "./SentencesScene";
import { TableScene } from "./TableScene";

const STYLESHEET_PATHS = ["slide.css", "scenes.css"].map((name) => path.join(__dirname, name));

type SlideProps = { context: ModuleContext; className?: string; children: ReactNode };

/** Returns an HTML document with a title slide and one slide for each step of `video`. */
export function renderSlides(context: ModuleContext, { title, scenes }: VideoSource): string {
  const { course, volume, speakersById } = context;
  const body = (
    <>
      <TitleSlide context={context} title={title} />
      {scenes.map((scene) =>
        scene.steps.map((_, stepIndex) => (
          <Slide key={stepIndex} context={context}>
            {"heading" in scene && <Heading text={scene.heading} />}
            <SceneContent scene={scene} stepIndex={stepIndex} speakersById={speakersById} />
          </Slide>
        )),
      )}
    </>
  );
  return renderDocument({ course, volume, title, stylesheetPaths: STYLESHEET_PATHS, body });
}

function Slide({ context: { volume }, className = "", children }: SlideProps): ReactElement {
  return (
    <section className={`slide ${className}`}>
      {children}
      <footer>
        <Picture picture={MASCOT_PICTURES.reading} />
        {SERIES_TITLE}
        <span className="volume-code">{volume.code}</span>
      </footer>
    </section>
  );
}

function TitleSlide({ context, title }: { context: ModuleContext; title: string }): ReactElement {
  const { module } = context;
  return (
    <Slide context={context} className="title-slide">
      {module.picture && <Picture className="module-picture" picture={module.picture} />}
      <div className="mascot-scene">
        <Picture className="mascot" picture={MASCOT_PICTURES.reading} />
        <div className="fit">
          <p className="text module-title">{module.title}</p>
          <h1 className="text">{title}</h1>
        </div>
      </div>
    </Slide>
  );
}

function Heading({ text }: { text: string }): ReactElement {
  return (
    <header className="fit">
      <h2 className="text">
        <MarkedText text={text} />
      </h2>
    </header>
  );
}

function SceneContent({ scene, ...props }: SceneProps): ReactElement {
  switch (scene.layout) {
    case "mascot":
      return <MascotScene scene={scene} {...props} />;
    case "cards":
      return <CardsScene scene={scene} {...props} />;
    case "table":
      return <TableScene scene={scene} {...props} />;
    case "sentences":
      return <SentencesScene scene={scene} {...props} />;
    case "dialogue":
      return <DialogueScene scene={scene} {...props} />;
  }
}
