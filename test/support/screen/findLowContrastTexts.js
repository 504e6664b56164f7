import { StyleSheet } from 'react-native';

import { calculateContrast } from '../calculateContrast.js';
import { listAncestors } from './listAncestors.js';

const MIN_CONTRAST = 4.5;
const HEX_COLOR_PATTERN = /^#[\da-f]{6}$/i;

/** Returns the opaque colour of `styleProperty` on the element or its nearest native ancestor. */
function findColor(element, styleProperty) {
  return [element, ...listAncestors(element)]
    .filter(({ type }) => typeof type === 'string')
    .map(({ props }) => StyleSheet.flatten(props.style)?.[styleProperty])
    .find((color) => HEX_COLOR_PATTERN.test(color));
}

/** Describes each text under root whose contrast with its background is below MIN_CONTRAST. */
export function findLowContrastTexts(root) {
  return root
    .findAll(({ type }) => type === 'Text')
    .map((element) => ({
      text: element.children.filter((child) => typeof child === 'string').join(''),
      color: findColor(element, 'color'),
      backgroundColor: findColor(element, 'backgroundColor'),
    }))
    .filter(({ text, color, backgroundColor }) => text && color && backgroundColor)
    .filter(
      ({ color, backgroundColor }) => calculateContrast(color, backgroundColor) < MIN_CONTRAST,
    )
    .map(({ text, color, backgroundColor }) => `"${text}" is ${color} on ${backgroundColor}`);
}
