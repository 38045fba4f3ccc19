import { type ReactElement, use } from "react";

import { BookContext } from "@/scripts/media/book/BookContext";
import { Picture } from "@/scripts/media/templates/Picture";
import type { TaskBlock } from "@/scripts/sources/blockSchemas";

import { GapsTask, PicturesTask, SentencesTask, SpeakTask, WriteTask } from "./productionTasks";
import { DialogueTask, TextTask } from "./readingTasks";
import { ChoiceTask, MatchTask, SequenceTask, TrueFalseTask } from "./selectionTasks";
import { TrackBadge } from "./TrackBadge";

type Props = { task: TaskBlock; taskNumber: number };

export function Task({ task, taskNumber }: Props): ReactElement {
  const { trackNumberById } = use(BookContext);
  const trackNumber = task.audioExercise && trackNumberById.get(task.audioExercise);
  return (
    <section className="task">
      <div className="task-heading">
        <span className="task-number">{taskNumber}</span>
        <h2>{task.instruction}</h2>
        {trackNumber && <TrackBadge trackNumber={trackNumber} />}
      </div>
      <div className="task-body">
        <div className="task-content">
          <TaskContent task={task} />
        </div>
        {task.picture && <Picture className="task-picture" picture={task.picture} />}
      </div>
    </section>
  );
}

function TaskContent({ task }: { task: TaskBlock }): ReactElement {
  switch (task.type) {
    case "dialogue":
      return <DialogueTask {...task} />;
    case "text":
      return <TextTask {...task} />;
    case "gaps":
      return <GapsTask {...task} />;
    case "choice":
      return <ChoiceTask {...task} />;
    case "trueFalse":
      return <TrueFalseTask {...task} />;
    case "match":
      return <MatchTask {...task} />;
    case "sequence":
      return <SequenceTask {...task} />;
    case "sentences":
      return <SentencesTask {...task} />;
    case "pictures":
      return <PicturesTask {...task} />;
    case "write":
      return <WriteTask {...task} />;
    case "speak":
      return <SpeakTask {...task} />;
  }
}
