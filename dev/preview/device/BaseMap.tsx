import type {ReactNode} from 'react';
import {NEIGHBORHOODS} from '../../listingFeed/neighborhoods';
import {projectPoint, type Camera} from './mapProjection';

const MIN_BLOCK_PIXELS = 28;
const MIN_LABELED_SCALE = 1500;

// Rough outlines of Puget Sound, Lake Washington and Lake Union.
// prettier-ignore
const WATER_OUTLINES: [lng: number, lat: number][][] = [
  [[-122.34, 47.9], [-122.395, 47.78], [-122.378, 47.72], [-122.408, 47.69], [-122.412, 47.668], [-122.436, 47.661], [-122.41, 47.633], [-122.37, 47.624], [-122.34, 47.602], [-122.355, 47.585], [-122.387, 47.595], [-122.42, 47.576], [-122.398, 47.53], [-122.368, 47.47], [-122.38, 47.45], [-122.325, 47.39], [-122.34, 47.34], [-122.44, 47.3], [-122.44, 47.46], [-122.52, 47.56], [-122.5, 47.7], [-122.48, 47.8], [-122.52, 47.9]],
  [[-122.26, 47.755], [-122.283, 47.735], [-122.272, 47.695], [-122.246, 47.683], [-122.29, 47.65], [-122.277, 47.635], [-122.286, 47.59], [-122.258, 47.555], [-122.262, 47.522], [-122.212, 47.5], [-122.195, 47.56], [-122.212, 47.608], [-122.24, 47.62], [-122.236, 47.642], [-122.208, 47.655], [-122.215, 47.698], [-122.255, 47.72]],
  [[-122.339, 47.628], [-122.343, 47.645], [-122.324, 47.652], [-122.33, 47.64], [-122.328, 47.632]],
];

export function BaseMap({camera}: {camera: Camera}): ReactNode {
  const blockSize = MIN_BLOCK_PIXELS * 2 ** (Math.log2(camera.scale) % 1);
  const labeledAreas = camera.scale >= MIN_LABELED_SCALE ? NEIGHBORHOODS : [];
  const waterPolygons = WATER_OUTLINES.map(outline =>
    outline
      .flatMap(point => Object.values(projectPoint(camera, ...point)))
      .join(' '),
  );
  return (
    <>
      <pattern
        id="streets"
        patternUnits="userSpaceOnUse"
        width={blockSize}
        height={blockSize}
        {...projectPoint(camera, -122.3, 47.6)}>
        <path
          d={`M0 ${blockSize}V0H${blockSize}`}
          fill="none"
          stroke="white"
          strokeWidth={4}
        />
      </pattern>
      <rect width="100%" height="100%" fill="url(#streets)" />
      {waterPolygons.map((points, index) => (
        <polygon key={index} points={points} fill="#B7D9F0" />
      ))}
      {labeledAreas.map(([name, , , , [west, , east, north]]) => (
        <text key={name} {...projectPoint(camera, (west + east) / 2, north)}>
          {name}
        </text>
      ))}
    </>
  );
}
