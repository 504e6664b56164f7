import { RequireAccount } from '../features/auth/index.js';
import { StudioEditorScreen } from '../features/rooms/index.js';

export default function StudioEditorRoute() {
  return (
    <RequireAccount artwork="room">
      <StudioEditorScreen />
    </RequireAccount>
  );
}
