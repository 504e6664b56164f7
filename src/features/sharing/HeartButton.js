import Heart from 'lucide-react-native/icons/heart';

import { IconButton } from '../../components/index.js';
import { colors } from '../../theme/index.js';

function FilledHeart(iconProps) {
  return <Heart {...iconProps} fill={colors.primary} />;
}

export function HeartButton({ isSaved, ...buttonProps }) {
  return (
    <IconButton
      variant="overlay"
      icon={isSaved ? FilledHeart : Heart}
      color={isSaved ? 'primary' : 'text'}
      {...buttonProps}
    />
  );
}
