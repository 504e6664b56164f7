import { Text } from './Text.js';

const MAX_LARGE_TITLE_LENGTH = 50;

/** A screen heading that a user wrote. A long one is smaller, so that it does not fill the screen. */
export function AdaptiveTitle({ title }) {
  return (
    <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'} role="heading">
      {title}
    </Text>
  );
}
