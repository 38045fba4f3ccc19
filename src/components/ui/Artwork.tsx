import { Image } from "expo-image";
import type { ReactNode } from "react";

import celebratingMascot from "@/assets/mascot/celebrating.webp";
import listeningMascot from "@/assets/mascot/listening.webp";
import puzzledMascot from "@/assets/mascot/puzzled.webp";
import readingMascot from "@/assets/mascot/reading.webp";
import books from "@/assets/pictures/books.webp";
import findPicture from "@/assets/pictures/findPicture.webp";
import findWord from "@/assets/pictures/findWord.webp";
import letters from "@/assets/pictures/letters.webp";
import listen from "@/assets/pictures/listen.webp";
import listening from "@/assets/pictures/listening.webp";
import memory from "@/assets/pictures/memory.webp";
import quiz from "@/assets/pictures/quiz.webp";
import star from "@/assets/pictures/star.webp";
import target from "@/assets/pictures/target.webp";
import trophy from "@/assets/pictures/trophy.webp";
import turtle from "@/assets/pictures/turtle.webp";
import video from "@/assets/pictures/video.webp";
import words from "@/assets/pictures/words.webp";
import { useLayout } from "@/src/hooks/useLayout";

const MASCOT_ASSETS = {
  celebratingMascot,
  listeningMascot,
  puzzledMascot,
  readingMascot,
};

const ARTWORK_ASSETS = {
  ...MASCOT_ASSETS,
  books,
  findPicture,
  findWord,
  letters,
  listen,
  listening,
  memory,
  quiz,
  star,
  target,
  trophy,
  turtle,
  video,
  words,
};

export type MascotName = keyof typeof MASCOT_ASSETS;
export type ArtworkName = keyof typeof ARTWORK_ASSETS;

type Props = { name: ArtworkName; size: number };

/** A decorative picture that ships with the app. */
export function Artwork({ name, size }: Props): ReactNode {
  const sideLength = size * useLayout().scale;
  return (
    <Image
      source={ARTWORK_ASSETS[name]}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: sideLength, height: sideLength }}
    />
  );
}
