import ceramics1 from '../../../assets/artwork/ceramics-1.webp';
import cooking1 from '../../../assets/artwork/cooking-1.webp';
import dance1 from '../../../assets/artwork/dance-1.webp';
import photography1 from '../../../assets/artwork/photography-1.webp';
import pilates1 from '../../../assets/artwork/pilates-1.webp';
import room1 from '../../../assets/artwork/room-1.webp';
import workshops1 from '../../../assets/artwork/workshops-1.webp';
import yoga1 from '../../../assets/artwork/yoga-1.webp';

// Keyed by category id, plus 'room'. scripts/renderArtwork.js renders the files.
export const COVERS = {
  ceramics: [ceramics1],
  cooking: [cooking1],
  dance: [dance1],
  photography: [photography1],
  pilates: [pilates1],
  room: [room1],
  workshops: [workshops1],
  yoga: [yoga1],
};
