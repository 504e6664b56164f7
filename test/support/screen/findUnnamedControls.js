import { isHiddenFromAccessibility } from '@testing-library/react-native';

import { listAncestors } from './listAncestors.js';

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];
const CONTROL_ROLES = ['adjustable', 'button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const LABEL_PROPS = [
  'accessibilityLabel',
  'aria-label',
  'accessibilityLabelledBy',
  'aria-labelledby',
];

function isControl({ type, props }) {
  if (typeof type !== 'string' || props.accessible === false) return false;
  const isPressable = props.accessible && props.onClick;
  const role = props.role ?? props.accessibilityRole;
  return Boolean(isPressable) || INPUT_TYPES.includes(type) || CONTROL_ROLES.includes(role);
}

function hasName(node) {
  if (typeof node === 'string') return node.trim() !== '';
  return LABEL_PROPS.some((name) => node.props[name]) || node.children.some(hasName);
}

// A screen reader announces an accessible view as one element, without its descendants.
function isInsideAccessibleView(element) {
  return listAncestors(element).some(({ type, props }) => type === 'View' && props.accessible);
}

function describeElement(element) {
  const componentNames = listAncestors(element)
    .map(({ type }) => type.displayName ?? type.name)
    .filter((name) => name && name !== 'View');
  return [element.type, ...componentNames.slice(0, 5)].join(' < ');
}

/** Describes each control under root that a screen reader would announce without a name. */
export function findUnnamedControls(root) {
  return root
    .findAll(isControl)
    .filter((element) => !hasName(element))
    .filter((element) => !isHiddenFromAccessibility(element) && !isInsideAccessibleView(element))
    .map(describeElement);
}
