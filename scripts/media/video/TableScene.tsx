import type { ReactElement } from "react";

import { EMPTY_CELL, MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";

import { getItemState, type SceneProps } from "./sceneProps";

export function TableScene({ scene, stepIndex }: SceneProps<"table">): ReactElement {
  const { columns, steps, picture } = scene;
  const headerCells = columns?.map((column) => (column === EMPTY_CELL ? "" : column));
  return (
    <div className="stage fit table-scene">
      <div className="panel">
        <table>
          <tbody>
            {headerCells && <TableRow cells={headerCells} className="header" />}
            {steps.map(
              ({ row }, index) =>
                row && (
                  <TableRow key={index} cells={row} className={getItemState(index, stepIndex)} />
                ),
            )}
          </tbody>
        </table>
      </div>
      {picture && <Picture picture={picture} />}
    </div>
  );
}

function TableRow({ cells, className }: { cells: string[]; className: string }): ReactElement {
  return (
    <tr className={className}>
      {cells.map((cell, index) => (
        <td key={index}>
          <p className="text">
            <MarkedText text={cell} />
          </p>
        </td>
      ))}
    </tr>
  );
}
