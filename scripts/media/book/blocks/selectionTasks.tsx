import type { ReactElement } from "react";

import { estimateMaxLength } from "@/scripts/media/book/arrangeBlocks";
import { shuffleTexts } from "@/scripts/media/book/shuffleTexts";
import { MarkedText } from "@/scripts/media/templates/MarkedText";
import type { BlockOf } from "@/scripts/sources/blockSchemas";

import { Options } from "./answerFields";
import { ItemLabel, ItemList } from "./ItemList";

// All lengths are character counts.
const MAX_CHOICE_ROW_LENGTH = 72;
const CHECKBOX_LENGTH = 5;
const ILLUSTRATION_LENGTH = 12;

export function ChoiceTask({ items, picture }: BlockOf<"choice">): ReactElement {
  const optionCount = Math.max(...items.map((item) => item.options.length));
  const rowLength =
    estimateMaxLength(items.map((item) => item.question)) +
    optionCount * (estimateMaxLength(items.flatMap((item) => item.options)) + CHECKBOX_LENGTH) +
    (picture ? ILLUSTRATION_LENGTH : 0);

  if (rowLength > MAX_CHOICE_ROW_LENGTH) {
    return (
      <ItemList>
        {items.map(({ question, options }, index) => (
          <div key={index}>
            <p>
              <MarkedText text={question} />
            </p>
            <div className="options">
              <Options options={options} />
            </div>
          </div>
        ))}
      </ItemList>
    );
  }
  return <OptionTable items={items} columnWidths={`repeat(${optionCount + 1}, auto)`} />;
}

export function TrueFalseTask({ items }: BlockOf<"trueFalse">): ReactElement {
  const questions = items.map((item) => ({
    question: item.statement,
    options: ["richtig", "falsch"],
  }));
  return <OptionTable items={questions} columnWidths="1fr auto auto" />;
}

type OptionTableProps = { items: { question: string; options: string[] }[]; columnWidths: string };

function OptionTable({ items, columnWidths }: OptionTableProps): ReactElement {
  return (
    <div className="option-table" style={{ gridTemplateColumns: columnWidths }}>
      {items.map(({ question, options }, index) => (
        <div className="grid-row" key={index}>
          <div className="item">
            <ItemLabel index={index} />
            <p>
              <MarkedText text={question} />
            </p>
          </div>
          <Options options={options} />
        </div>
      ))}
    </div>
  );
}

export function MatchTask({ pairs }: BlockOf<"match">): ReactElement {
  const rightTexts = shuffleTexts(pairs.map((pair) => pair.right));
  return (
    <div className="items match">
      {pairs.map(({ left }, index) => (
        <div className="grid-row" key={index}>
          <div className="item match-left">
            <ItemLabel index={index} />
            <p>
              <MarkedText text={left} />
            </p>
          </div>
          <div className="item match-right">
            <p>
              <MarkedText text={rightTexts[index]} />
            </p>
          </div>
        </div>
      ))}
    </div>
  );
}

export function SequenceTask({ items }: BlockOf<"sequence">): ReactElement {
  return (
    <div className="items">
      {shuffleTexts(items).map((item, index) => (
        <div className="sequence-item" key={index}>
          <p>
            <MarkedText text={item} />
          </p>
        </div>
      ))}
    </div>
  );
}
