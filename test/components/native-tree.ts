// Checks of a rendered host tree for defects that a browser tolerates.

const getChildren = (node) => node.children ?? [];

const getText = (node) =>
  typeof node === 'string' ? node : getChildren(node).map(getText).join(' ');

/** A phone throws on text outside a <Text>. */
export function findBareText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : getChildren(node).flatMap(findBareText);
}

/** VoiceOver treats an accessible view as one element, and skips controls inside it. */
export function findUnreachableControls(node, hasAccessibleAncestor = false) {
  if (typeof node === 'string') return [];
  const { accessible, accessibilityLabel, onClick } = node.props;
  const isControl = node.type === 'TextInput' || (accessible && onClick);
  if (isControl && hasAccessibleAncestor) {
    return [accessibilityLabel ?? getText(node)];
  }
  return getChildren(node).flatMap((child) =>
    findUnreachableControls(child, hasAccessibleAncestor || accessible),
  );
}
