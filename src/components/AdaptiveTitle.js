import { Text } from './Text.js';

const MAX_LARGE_TITLE_LENGTH = 48;

/** A screen heading. A long one is smaller, so that it does not fill the screen. */
export function AdaptiveTitle({ title, ...textProps }) {
  const variant = title?.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title';
  return (
    <Text variant={variant} role="heading" {...textProps}>
      {title}
    </Text>
  );
}
