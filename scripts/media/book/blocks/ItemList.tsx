import type { ReactElement, ReactNode } from "react";

import { getItemLabel } from "@/scripts/media/book/solutions";

const CHARACTER_WIDTH_EM = 0.47;
const LABEL_WIDTH_EM = 1.3;

type Props = {
  children: ReactNode[];
  /** The longest item's character count. If it is set and two items fit, they share a row. */
  maxLength?: number;
};

/** Labels each child with the letter that the answer key uses. */
export function ItemList({ children, maxLength }: Props): ReactElement {
  const itemWidth = maxLength
    ? `${Math.ceil(LABEL_WIDTH_EM + maxLength * CHARACTER_WIDTH_EM)}em`
    : "100%";
  const gridTemplateColumns = `repeat(auto-fit, minmax(clamp(40%, ${itemWidth}, 100%), 1fr))`;
  return (
    <div className="items" style={{ gridTemplateColumns }}>
      {children.map((child, index) => (
        <div className="item" key={index}>
          <ItemLabel index={index} />
          {child}
        </div>
      ))}
    </div>
  );
}

export function ItemLabel({ index }: { index: number }): ReactElement {
  return <span className="item-label">{getItemLabel(index)}</span>;
}
