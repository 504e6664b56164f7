import { useId } from 'react';

const TILE_SIZE = 600;
const TILE_ORIGIN = { lat: 52.52, lng: 13.405 };
const SVG_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

const SIDE_STREETS = Array.from({ length: 12 }, (_, index) => {
  const offset = 25 + index * 50;
  const bend = ((index * 7) % 5) * 9 - 18;
  return `M${offset} 0q${bend} 300 0 600M0 ${offset}q300 ${-bend} 600 0`;
}).join('');

/** A repeating drawing of a city that follows pan and zoom. It shows no real geography. */
export function MapBackdrop({ projection }) {
  const patternId = useId();
  const { x, y } = projection.toPoint(TILE_ORIGIN);
  // The drawing grows with the zoom, and returns to its base size at each doubling.
  const scale = 2 ** ((Math.log2(projection.pixelsPerLat) % 1) - 0.5);

  return (
    <svg style={SVG_STYLE} aria-hidden>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) rotate(-14) scale(${scale})`}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill="#F0EAE1" />
        <path d={SIDE_STREETS} fill="none" stroke="#FBF9F5" strokeWidth="3" />
        <g fill="#D5E2CC">
          <rect x="78" y="128" width="96" height="94" rx="14" />
          <rect x="428" y="378" width="144" height="94" rx="18" />
          <rect x="478" y="528" width="44" height="44" rx="10" />
          <rect x="128" y="478" width="44" height="94" rx="10" />
        </g>
        <g fill="none" strokeLinecap="square">
          <path d="M0 60C100 60 170 20 290 50S500 60 600 60" stroke="#BFD6E2" strokeWidth="18" />
          <path
            d="M0 275H600M0 500C200 500 400 460 600 500M225 0C225 200 290 400 225 600M530 0C530 200 380 400 530 600"
            stroke="#FFFFFF"
            strokeWidth="7"
          />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
