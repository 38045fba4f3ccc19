type Cue = { startSec: number; endSec: number; text: string; speakerName?: string };

/** lodash's `escape` also writes `&quot;` and `&#39;`, which not every WebVTT parser decodes. */
function escapeCueText(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

function formatTimestamp(timeSec: number): string {
  return new Date(Math.round(timeSec * 1000)).toISOString().slice("1970-01-01T".length, -1);
}

function formatCue({ startSec, endSec, text, speakerName }: Cue): string {
  const timing = `${formatTimestamp(startSec)} --> ${formatTimestamp(endSec)}`;
  const voiceTag = speakerName ? `<v ${escapeCueText(speakerName)}>` : "";
  return `${timing}\n${voiceTag}${escapeCueText(text)}\n`;
}

export function formatWebVtt(cues: Cue[]): string {
  return ["WEBVTT\n", ...cues.map(formatCue)].join("\n");
}
