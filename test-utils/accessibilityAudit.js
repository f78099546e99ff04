import { StyleSheet } from 'react-native';

const isHostElement = (element) => typeof element.type === 'string';

// Pressable gives its view an `onClick`. A modal's scrim is hidden from screen readers, which close
// the modal with its own button.
const isPressable = ({ props }) => Boolean(props.onClick) && props.accessible !== false;
const isTextInput = ({ type }) => type === 'TextInput';

function getMinimumSize(style, sizeName, minSizeName) {
  const size = typeof style[sizeName] === 'number' ? style[sizeName] : 0;
  return Math.max(size, style[minSizeName] ?? 0);
}

function findViolation(element, targetSize) {
  const { role, accessibilityRole, accessibilityLabel, 'aria-label': ariaLabel } = element.props;
  const label = ariaLabel ?? accessibilityLabel;
  const style = StyleSheet.flatten(element.props.style) ?? {};
  if (!label) return `A ${role ?? element.type} has no label.`;
  if (getMinimumSize(style, 'height', 'minHeight') < targetSize) return `"${label}" is too short.`;
  if (isTextInput(element)) return null;
  if (!role && !accessibilityRole) return `"${label}" has no role.`;
  return getMinimumSize(style, 'width', 'minWidth') < targetSize
    ? `"${label}" is too narrow.`
    : null;
}

/** Asserts that each control of `app` has a label, a role, and sides of at least `targetSize`. */
export function expectAccessibleControls(app, targetSize) {
  const controls = app.UNSAFE_root.findAll(
    (element) => isHostElement(element) && (isPressable(element) || isTextInput(element)),
  );
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.map((control) => findViolation(control, targetSize)).filter(Boolean)).toEqual([]);
}
