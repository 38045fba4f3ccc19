import type { ReactElement } from "react";

import { WritingLines } from "@/scripts/media/book/blocks/answerFields";
import { Picture } from "@/scripts/media/templates/Picture";
import { SERIES_TITLE } from "@/scripts/media/templates/seriesTitle";
import type { VolumeSource } from "@/scripts/sources/sourceSchemas";

import { BookPage } from "./BookPage";

const CERTIFICATE_FIELDS = ["Name", "Mein Lieblingswort", "Datum und Unterschrift"];

type Props = { volume: VolumeSource; pageNumber: number };

export const IMPRINT_TITLE = "Urkunde und Impressum";

export function ImprintPage({ volume, pageNumber }: Props): ReactElement {
  return (
    <BookPage volume={volume} pageNumber={pageNumber} title={IMPRINT_TITLE}>
      <section className="certificate">
        <Picture picture="own:fips-celebrating" />
        <h2 className="section-title">Herzlichen Glückwunsch!</h2>
        <p>{`Du hast ${SERIES_TITLE} ${volume.code} geschafft.`}</p>
        {CERTIFICATE_FIELDS.map((field) => (
          <div key={field}>
            <WritingLines lineCount={1} />
            <p className="label">{field}</p>
          </div>
        ))}
      </section>
      <section className="imprint">
        <h3>Impressum</h3>
        <p>
          Die Texte und Aufgaben hat ein Sprachmodell geschrieben. Lindenbrück und alle Personen
          sind erfunden. Die Stimmen in der App sind synthetisch.
        </p>
        <p lang="en">The texts are model-written, and the voice is synthetic.</p>
        <p>
          <strong>Stimme:</strong> SVOX Pico, © SVOX AG, Apache License 2.0
        </p>
        <p>
          <strong>Bilder:</strong> Noto Emoji, © Google, Apache License 2.0, und eigene Zeichnungen
        </p>
        <p>
          <strong>Schrift:</strong> Nunito, © The Nunito Project Authors, SIL Open Font License 1.1
        </p>
      </section>
    </BookPage>
  );
}
