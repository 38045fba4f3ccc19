import range from "lodash/range";
import type { ReactElement } from "react";

export function Options({ options }: { options: string[] }): ReactElement[] {
  return options.map((option) => (
    <span className="option" key={option}>
      {option}
    </span>
  ));
}

export function Tiles({ texts }: { texts: string[] }): ReactElement {
  return (
    <div className="tiles">
      {texts.map((text, index) => (
        <span key={index}>{text}</span>
      ))}
    </div>
  );
}

export function WritingLines({ lineCount }: { lineCount: number }): ReactElement[] {
  return range(lineCount).map((index) => <div className="writing-line" key={index} />);
}
