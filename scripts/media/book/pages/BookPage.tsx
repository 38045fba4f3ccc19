import type { ReactElement, ReactNode } from "react";

import { SERIES_TITLE } from "@/scripts/media/templates/seriesTitle";
import type { ModuleSource, VolumeSource } from "@/scripts/sources/sourceSchemas";

type Props = {
  volume: VolumeSource;
  pageNumber: number;
  title: string;
  runningHeader?: string;
  /** Shown at the right end of the header. */
  headerAside?: ReactNode;
  className?: string;
  children: ReactNode;
};

export function BookPage(props: Props): ReactElement {
  const { volume, pageNumber, title, runningHeader, headerAside, className = "", children } = props;
  const side = pageNumber % 2 === 0 ? "left" : "right";
  return (
    <article className={`page page-${side} ${className}`} data-page-number={pageNumber}>
      <header className="page-header">
        <hgroup>
          {runningHeader && <p>{runningHeader}</p>}
          <h1>{title}</h1>
        </hgroup>
        {headerAside}
      </header>
      <div className="page-body">
        <div className="page-content">{children}</div>
      </div>
      <footer className="page-footer">
        <span className="page-number">{pageNumber}</span>
        <span>{`${SERIES_TITLE} ${volume.code}`}</span>
      </footer>
    </article>
  );
}

export function formatModuleTitle({ number, title }: ModuleSource): string {
  return `Modul ${number} · ${title}`;
}
