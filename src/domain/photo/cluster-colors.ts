import type { Lab } from '../color/lab';

const ITERATION_COUNT = 6;

export interface ColorCluster {
  centroid: Lab;
  /** Indexes into the clustered colors. Never empty. */
  memberIndexes: number[];
}

export function computeSquaredLabDistance(first: Lab, second: Lab): number {
  const lightness = first[0] - second[0];
  const a = first[1] - second[1];
  const b = first[2] - second[2];
  return lightness * lightness + a * a + b * b;
}

/** Farthest-first traversal: deterministic, and it gives small accents a centroid of their own. */
function chooseInitialCentroids(colors: Lab[], clusterCount: number): Lab[] {
  const centroids = [colors[0]];
  let distances = colors.map(() => Infinity);
  while (centroids.length < clusterCount) {
    const lastCentroid = centroids[centroids.length - 1];
    distances = distances.map((distance, index) =>
      Math.min(distance, computeSquaredLabDistance(colors[index], lastCentroid)),
    );
    centroids.push(colors[distances.indexOf(Math.max(...distances))]);
  }
  return centroids;
}

function findNearestIndex(color: Lab, centroids: Lab[]): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < centroids.length; index++) {
    const distance = computeSquaredLabDistance(color, centroids[index]);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

function assignColors(colors: Lab[], centroids: Lab[]): ColorCluster[] {
  const groups = centroids.map((): number[] => []);
  colors.forEach((color, index) => groups[findNearestIndex(color, centroids)].push(index));
  return groups
    .filter((memberIndexes) => memberIndexes.length > 0)
    .map((memberIndexes) => {
      const computeMean = (axis: number): number =>
        memberIndexes.reduce((sum, index) => sum + colors[index][axis], 0) / memberIndexes.length;
      return { centroid: [computeMean(0), computeMean(1), computeMean(2)], memberIndexes };
    });
}

/** Groups non-empty `colors` into at most `clusterCount` clusters by k-means in Lab. */
export function clusterColors(colors: Lab[], clusterCount: number): ColorCluster[] {
  let clusters = assignColors(colors, chooseInitialCentroids(colors, clusterCount));
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration++) {
    const centroids = clusters.map((cluster) => cluster.centroid);
    clusters = assignColors(colors, centroids);
  }
  return clusters;
}
