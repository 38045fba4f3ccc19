import { screen } from "@testing-library/react-native";

function listElements(root) {
  return root.findAll(() => true);
}

/** Returns a function that counts the elements under `root` that were updated since this call. */
export function trackUpdates() {
  // A component that renders passes new props objects to its children.
  const propsByElement = new Map(
    listElements(screen.root).map((element) => [element, element.props]),
  );
  return (root) =>
    listElements(root).filter((element) => element.props !== propsByElement.get(element)).length;
}
