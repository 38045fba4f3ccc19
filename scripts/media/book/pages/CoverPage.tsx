import type { ReactElement } from "react";

import { Picture } from "@/scripts/media/templates/Picture";
import { SERIES_TITLE } from "@/scripts/media/templates/seriesTitle";
import type { VolumeSource } from "@/scripts/sources/sourceSchemas";

export function CoverPage({ volume }: { volume: VolumeSource }): ReactElement {
  return (
    <article className="page cover">
      <h1>{SERIES_TITLE}</h1>
      <p className="cover-subtitle">Kursbuch für Kinder und Jugendliche</p>
      <p className="cover-level">{volume.code}</p>
      <div className="cover-scene">
        <Picture className="cover-mascot" picture="own:fips" />
        {volume.picture && <Picture className="cover-picture" picture={volume.picture} />}
      </div>
      <h2>{volume.title}</h2>
      <div className="cover-topics">
        {volume.modules.map(({ id, picture }) => picture && <Picture key={id} picture={picture} />)}
        <p>Mit Videos, Hörübungen und Spielen in der App</p>
      </div>
    </article>
  );
}
