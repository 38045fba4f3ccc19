import type { ReactElement } from "react";

import { Picture } from "@/scripts/media/templates/Picture";
import type { VolumeSource } from "@/scripts/sources/sourceSchemas";

import { BookPage, formatModuleTitle } from "./BookPage";

type Entry = { number: number; title: string };
type Props = { volume: VolumeSource; pageNumber: number; appendixEntries: Entry[] };

export function ContentsPage({ volume, pageNumber, appendixEntries }: Props): ReactElement {
  return (
    <BookPage volume={volume} pageNumber={pageNumber} title="Inhalt">
      {volume.modules.map((module) => (
        <ContentsSection
          key={module.id}
          title={formatModuleTitle(module)}
          picture={module.picture}
          entries={module.pages}
        />
      ))}
      <ContentsSection title="Anhang" picture="noto:books" entries={appendixEntries} />
    </BookPage>
  );
}

type SectionProps = { title: string; picture?: string; entries: Entry[] };

function ContentsSection({ title, picture, entries }: SectionProps): ReactElement {
  return (
    <section className="contents-section">
      {picture && <Picture className="task-picture" picture={picture} />}
      <div>
        <h3>{title}</h3>
        <div className="contents-entries">
          {entries.map((entry) => (
            <p key={entry.number}>
              <strong>{entry.number}</strong>
              {entry.title}
            </p>
          ))}
        </div>
      </div>
    </section>
  );
}
