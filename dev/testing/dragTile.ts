import { act, screen, within } from "@testing-library/react-native";
import { View } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { findControl } from "./userActions";

const TILE_SIZE = 100;

/** Jest has no layout, so this puts the sentence's tiles in one row and any other view below it. */
function getViewBounds() {
  const element = screen.UNSAFE_root.find(({ instance }) => instance === this);
  const sentenceTiles = within(screen.getByLabelText("Your sentence")).queryAllByRole("button");
  const column = sentenceTiles.indexOf(within(element).queryAllByRole("button")[0]);
  const origin = column < 0 ? { x: 0, y: TILE_SIZE } : { x: column * TILE_SIZE, y: 0 };
  return { ...origin, width: TILE_SIZE, height: TILE_SIZE };
}

function findGesture(element) {
  return element.type === GestureDetector ? element.props.gesture : findGesture(element.parent);
}

/** Drags a tile by multiples of its size. An unused tile starts under the sentence's first tile. */
export async function dragTile(token, { columnOffset = 0, rowOffset = 0 }) {
  const gesture = findGesture(await findControl(token));
  const translation = {
    translationX: columnOffset * TILE_SIZE,
    translationY: rowOffset * TILE_SIZE,
  };
  const { getBoundingClientRect } = View.prototype;
  View.prototype.getBoundingClientRect = getViewBounds;
  try {
    await act(async () => {
      fireGestureHandler(gesture, [{ state: State.BEGAN }, { state: State.ACTIVE }, translation]);
    });
  } finally {
    View.prototype.getBoundingClientRect = getBoundingClientRect;
  }
}
