import { fitCamera, measureDistanceM } from './geometry';
import { projectPoint } from './mercator.mjs';

const POINTS = [
  { lat: 60, lon: 25 },
  { lat: 60.01, lon: 25 },
];

test('a fitted camera puts the outer points at the padding', () => {
  const { center, zoom } = fitCamera(POINTS, {
    width: 400,
    height: 300,
    padding: 30,
    maxZoom: 18,
  });

  const actual = POINTS.map((point) =>
    Math.round(150 + projectPoint(point, zoom).y - projectPoint(center, zoom).y),
  );
  expect(actual).toEqual([270, 30]);
});

test('a hundredth of a degree of latitude is about 1,113 m', () => {
  expect(measureDistanceM(...POINTS)).toBeCloseTo(1113, -1);
});
