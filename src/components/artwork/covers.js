import ceramics1 from '../../../assets/artwork/ceramics-1.webp';
import ceramics2 from '../../../assets/artwork/ceramics-2.webp';
import ceramics3 from '../../../assets/artwork/ceramics-3.webp';
import cooking1 from '../../../assets/artwork/cooking-1.webp';
import cooking2 from '../../../assets/artwork/cooking-2.webp';
import cooking3 from '../../../assets/artwork/cooking-3.webp';
import dance1 from '../../../assets/artwork/dance-1.webp';
import dance2 from '../../../assets/artwork/dance-2.webp';
import dance3 from '../../../assets/artwork/dance-3.webp';
import photography1 from '../../../assets/artwork/photography-1.webp';
import photography2 from '../../../assets/artwork/photography-2.webp';
import photography3 from '../../../assets/artwork/photography-3.webp';
import pilates1 from '../../../assets/artwork/pilates-1.webp';
import pilates2 from '../../../assets/artwork/pilates-2.webp';
import pilates3 from '../../../assets/artwork/pilates-3.webp';
import room1 from '../../../assets/artwork/room-1.webp';
import room2 from '../../../assets/artwork/room-2.webp';
import room3 from '../../../assets/artwork/room-3.webp';
import workshops1 from '../../../assets/artwork/workshops-1.webp';
import workshops2 from '../../../assets/artwork/workshops-2.webp';
import workshops3 from '../../../assets/artwork/workshops-3.webp';
import yoga1 from '../../../assets/artwork/yoga-1.webp';
import yoga2 from '../../../assets/artwork/yoga-2.webp';
import yoga3 from '../../../assets/artwork/yoga-3.webp';

// Keyed by category id, plus 'room'. scripts/renderArtwork.js renders the files.
export const COVERS = {
  ceramics: [ceramics1, ceramics2, ceramics3],
  cooking: [cooking1, cooking2, cooking3],
  dance: [dance1, dance2, dance3],
  photography: [photography1, photography2, photography3],
  pilates: [pilates1, pilates2, pilates3],
  room: [room1, room2, room3],
  workshops: [workshops1, workshops2, workshops3],
  yoga: [yoga1, yoga2, yoga3],
};
