import { useId, type ReactElement } from 'react';

import type { MapArea } from '../../../mobile/src/services/views/nativeViews';
import { useThemeColors, useThemeName } from '../../../mobile/src/theme';
import { projectCoordinate, type Camera, type Size } from './mapCamera';

const KM_PER_DEGREE = 111.2;
const TILE_SIZE = 800;
const STREET_SPACING = 50;
/** A multiple of STREET_SPACING, so streets continue across tile edges. */
const STREET_SLANT = 200;

function createGridPath(spacing: number): string {
  return Array.from({ length: (TILE_SIZE + 2 * STREET_SLANT) / spacing + 1 }, (_, index) => {
    const offset = index * spacing - STREET_SLANT;
    return `M${offset} 0l${STREET_SLANT} ${TILE_SIZE}M0 ${offset}l${TILE_SIZE} ${-STREET_SLANT}`;
  }).join('');
}

const STREET_PATH = createGridPath(STREET_SPACING);
const MAIN_ROAD_PATH = createGridPath(STREET_SLANT);

interface SchematicMapProps {
  camera: Camera;
  /** Excludes `bottomInset`. */
  size: Size;
  bottomInset: number;
  area?: MapArea;
}

/** A repeating street pattern that follows the camera. It shows no real geography. */
export function SchematicMap({ camera, size, bottomInset, area }: SchematicMapProps): ReactElement {
  const colors = useThemeColors();
  const streetColor = useThemeName() === 'dark' ? colors.border : colors.surface;
  const patternId = useId();
  // The pattern scales with the camera, and resets at each doubling as map tiles do.
  const scale = camera.pixelsPerDegree / 2 ** Math.round(Math.log2(camera.pixelsPerDegree));
  const tileSize = TILE_SIZE * scale;
  const origin = projectCoordinate({ lat: 0, lng: 0 }, camera, size);
  const areaCenter = area && projectCoordinate(area, camera, size);

  return (
    <svg aria-hidden width={size.width} height={size.height + bottomInset}>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        x={origin.x % tileSize}
        y={origin.y % tileSize}
        width={tileSize}
        height={tileSize}
        viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}
      >
        <g fill={colors['illustration-leaf']} opacity={0.22}>
          <rect x={60} y={420} width={120} height={95} rx={26} />
          <rect x={470} y={90} width={95} height={120} rx={26} />
        </g>
        <g fill={colors['gradient-start']} opacity={0.18}>
          <ellipse cx={250} cy={170} rx={105} ry={85} />
          <ellipse cx={630} cy={620} rx={85} ry={65} />
        </g>
        <g stroke={streetColor} strokeLinecap="square">
          <path d={STREET_PATH} strokeWidth={2.5} />
          <path d={MAIN_ROAD_PATH} strokeWidth={8} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {areaCenter && (
        <circle
          cx={areaCenter.x}
          cy={areaCenter.y}
          r={(area.radiusKm / KM_PER_DEGREE) * camera.pixelsPerDegree}
          fill={colors['map-area']}
          stroke={colors.primary}
          strokeWidth={2}
        />
      )}
    </svg>
  );
}
