import { Avatar, Cover } from '../../components/index.js';
import { radii } from '../../theme/index.js';

export function ConversationPicture({ entry, size }) {
  if (entry.type === 'direct') {
    return <Avatar name={entry.title} photoUrl={entry.photoUrl} size={size} />;
  }
  return (
    <Cover
      photoId={entry.photoId}
      placeholder={entry.photoPlaceholder}
      name={entry.categoryId}
      seed={entry.conversationId}
      size="small"
      style={{ width: size, height: size, borderRadius: radii.control }}
    />
  );
}
