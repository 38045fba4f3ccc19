import type { ReactElement } from "react";

import { EMPTY_CELL, MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";
import type { BlockOf } from "@/scripts/sources/blockSchemas";

const BOX_KINDS = {
  grammar: { label: "Grammatik", picture: "own:fips" },
  phrases: { label: "So sagst du es", picture: "own:fips-listening" },
  tip: { label: "Tipp von Fips", picture: "own:fips-celebrating" },
};

export function Box({ kind, title, columns, rows, lines = [] }: BlockOf<"box">): ReactElement {
  return (
    <aside className={`box box-${kind}`}>
      <div className="box-heading">
        <Picture picture={BOX_KINDS[kind].picture} />
        <hgroup>
          <p className="label">{BOX_KINDS[kind].label}</p>
          <h3>{title}</h3>
        </hgroup>
      </div>
      {rows && (
        <table>
          {columns && (
            <thead>
              <TableRow cells={columns} />
            </thead>
          )}
          <tbody>
            {rows.map((cells, index) => (
              <TableRow cells={cells} key={index} />
            ))}
          </tbody>
        </table>
      )}
      {lines.length > 0 && (
        <div className="box-lines">
          {lines.map((line, index) => (
            <p key={index}>
              <MarkedText text={line} />
            </p>
          ))}
        </div>
      )}
    </aside>
  );
}

function TableRow({ cells }: { cells: string[] }): ReactElement {
  return (
    <tr>
      {cells.map((cell, index) => (
        <td key={index}>{cell !== EMPTY_CELL && <MarkedText text={cell} />}</td>
      ))}
    </tr>
  );
}
