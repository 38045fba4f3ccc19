import type { ReactElement } from "react";

import { arrangeBlocks } from "@/scripts/media/book/arrangeBlocks";
import { Box } from "@/scripts/media/book/blocks/Box";
import { SelfChecks } from "@/scripts/media/book/blocks/SelfChecks";
import { Task } from "@/scripts/media/book/blocks/Task";
import { Picture } from "@/scripts/media/templates/Picture";
import { type Block, isTaskBlock } from "@/scripts/sources/blockSchemas";
import type {
  ModuleSource,
  PageSource,
  VideoSource,
  VolumeSource,
  WordSource,
} from "@/scripts/sources/sourceSchemas";

import { BookPage, formatModuleTitle } from "./BookPage";
import { formatPlural, Headword } from "./Headword";

type Props = { volume: VolumeSource; module: ModuleSource; page: PageSource };

export function LessonPage({ volume, module, page }: Props): ReactElement {
  const words = page.words.flatMap((id) => module.words.filter((word) => word.id === id));
  const videos = module.videos.filter((video) => page.videos.includes(video.id));
  const tasks = page.blocks.filter(isTaskBlock);
  const modulePicture = module.picture && (
    <Picture className="header-picture" picture={module.picture} />
  );

  function renderBlock(block: Block, index: number): ReactElement {
    if (block.type === "box") return <Box key={index} {...block} />;
    if (block.type === "selfCheck") return <SelfChecks key={index} module={module} />;
    return <Task key={index} task={block} taskNumber={tasks.indexOf(block) + 1} />;
  }

  return (
    <BookPage
      className="lesson"
      volume={volume}
      pageNumber={page.number}
      title={page.title}
      runningHeader={formatModuleTitle(module)}
      headerAside={videos.length > 0 ? <VideoMarker videos={videos} /> : modulePicture}
    >
      {words.length > 0 && <WordCards words={words} />}
      {arrangeBlocks(page.blocks).map((blocks, index) => (
        <div className={blocks.length > 1 ? "shared-row" : "full-row"} key={index}>
          {blocks.map(renderBlock)}
        </div>
      ))}
    </BookPage>
  );
}

function VideoMarker({ videos }: { videos: VideoSource[] }): ReactElement {
  return (
    <div className="video-marker">
      <Picture picture="noto:clapper-board" />
      <div>
        <p className="label">Video</p>
        {videos.map((video) => (
          <p key={video.id}>{video.title}</p>
        ))}
      </div>
    </div>
  );
}

function WordCards({ words }: { words: WordSource[] }): ReactElement {
  return (
    <div className="word-cards">
      {words.map((word) => (
        <figure key={word.id} style={{ background: `var(--${word.article}-light)` }}>
          {word.picture && <Picture picture={word.picture} />}
          <figcaption>
            <Headword word={word} />
            <p className="plural">{formatPlural(word)}</p>
          </figcaption>
        </figure>
      ))}
    </div>
  );
}
