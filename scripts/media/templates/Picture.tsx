import { createContext, type ReactElement, use } from "react";

import { readPictureSvg } from "@/scripts/media/artwork";

type Props = { picture: string; className?: string };

/** The course directory in which `own:` pictures are looked up. */
export const SourceDirectoryContext = createContext("");

/** Each SVG is an image of its own, because the gradient ids of inline SVGs would collide. */
export function Picture({ picture, className }: Props): ReactElement {
  const svg = readPictureSvg(use(SourceDirectoryContext), picture);
  const dataUri = `data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")}`;
  return <img className={className} src={dataUri} alt="" />;
}
