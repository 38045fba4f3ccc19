import type { ReactElement } from "react";

export function TrackBadge({ trackNumber }: { trackNumber: number }): ReactElement {
  return (
    <span className="badge">
      <svg viewBox="0 0 24 24">
        <path d="M3 17v-5a9 9 0 0 1 18 0v5M4 15h2v5H4zM18 15h2v5h-2z" />
      </svg>
      {`Track ${trackNumber}`}
    </span>
  );
}
