import { type TreeNode, type TreeNodeObjectTagNameWithRt, WebVTTParser } from "webvtt-parser";

export type Cue = { startSec: number; endSec: number; speaker?: string; text: string };

type CueNode = TreeNode<TreeNodeObjectTagNameWithRt>;

/** The parser's default entities lack the semicolon, which then stays in the text. */
const WEBVTT_ENTITIES = {
  "&amp;": "&",
  "&lt;": "<",
  "&gt;": ">",
  "&quot;": '"',
  "&nbsp;": "\u00A0",
  "&lrm;": "\u200E",
  "&rlm;": "\u200F",
};

/** A player reports a position slightly before the one that it was told to seek to. */
const SEEK_TOLERANCE_SEC = 0.05;

function getNodeText(node: CueNode): string {
  if (node.type === "object") return node.children.map(getNodeText).join("");
  return node.type === "text" ? node.value : "";
}

function findSpeaker(nodes: CueNode[]): string | undefined {
  return nodes.filter((node) => node.type === "object").find(({ name }) => name === "v")?.value;
}

export function parseCues(webVttText: string): Cue[] {
  const { cues, errors } = new WebVTTParser(WEBVTT_ENTITIES).parse(webVttText);
  if (cues.length === 0) {
    throw new Error(`webVttText has no cues: ${errors.at(0)?.message ?? "the file is empty"}`);
  }
  return cues.map(({ startTime, endTime, tree }) => ({
    startSec: startTime,
    endSec: endTime,
    speaker: findSpeaker(tree.children),
    text: tree.children.map(getNodeText).join("").trim(),
  }));
}

/** Returns the index of the last cue that has started at `positionSec`, or -1. */
export function findCueIndex(cues: Cue[], positionSec: number): number {
  return cues.findLastIndex(({ startSec }) => startSec <= positionSec + SEEK_TOLERANCE_SEC);
}

/** Keeps a subtitle during the pause after its sentence, for slow readers. */
const SUBTITLE_HOLD_SEC = 1.5;

export function findSubtitle(cues: Cue[], positionSec: number): string | undefined {
  const cue: Cue | undefined = cues[findCueIndex(cues, positionSec)];
  return cue && positionSec < cue.endSec + SUBTITLE_HOLD_SEC ? cue.text : undefined;
}
