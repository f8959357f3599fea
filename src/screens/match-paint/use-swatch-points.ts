import { useMemo, useState } from 'react';

import type { PhotoMarker } from '@/components/photo-view/use-photo-controller';
import type { Rgb } from '@/domain/color/srgb';
import {
  computePaperGains,
  findPaperProblem,
  measureSwatch,
  type PaperProblem,
  type SwatchMeasurement,
  type SwatchProblem,
} from '@/domain/photo/measure-swatch';
import type { PhotoPoint, Raster } from '@/domain/photo/raster';
import { sampleHex } from '@/domain/photo/sample-color';
import { correctHex, getPhotoGains } from '@/domain/photo/white-correction';

const MARKER_TEXTS = {
  paper: { text: 'P', label: 'Paper marker' },
  swatch: { text: 'S', label: 'Swatch marker' },
};

export type SwatchStep = 'paper' | 'swatch' | 'compare';

interface SwatchPoints {
  step: SwatchStep;
  problem: PaperProblem | SwatchProblem | null;
  /** Null before the compare step. */
  measurement: SwatchMeasurement | null;
  gains: Rgb;
  markers: PhotoMarker[];
  selectedMarkerId: string | null;
  /** Places the paper point until it is usable, and the swatch point after that. */
  onPlace(point: PhotoPoint): void;
  onSelectMarker(markerId: string): void;
  onMoveMarker(markerId: string, point: PhotoPoint): void;
}

export function useSwatchPoints(raster: Raster): SwatchPoints {
  const [points, setPoints] = useState<{ paper?: PhotoPoint; swatch?: PhotoPoint }>({});
  const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null);

  const paperProblem = points.paper ? findPaperProblem(raster, points.paper) : null;
  const paper = paperProblem ? undefined : points.paper;
  const gains = useMemo(
    () => (paper ? computePaperGains(raster, paper) : getPhotoGains(null)),
    [raster, paper],
  );
  const measured = paper && points.swatch ? measureSwatch(raster, paper, points.swatch) : null;
  const measurement = measured?.problem ? null : measured;

  const markers = (['paper', 'swatch'] as const).flatMap((id) => {
    const point = points[id];
    if (!point) return [];
    return [
      { id, ...point, ...MARKER_TEXTS[id], hex: correctHex(sampleHex(raster, point), gains) },
    ];
  });

  function moveMarker(markerId: string, point: PhotoPoint): void {
    setSelectedMarkerId(markerId);
    setPoints((current) => ({ ...current, [markerId]: point }));
  }

  const placementStep = paper ? 'swatch' : 'paper';
  return {
    step: measurement ? 'compare' : placementStep,
    problem: paperProblem ?? measured?.problem ?? null,
    measurement,
    gains,
    markers,
    selectedMarkerId,
    onPlace: (point) => moveMarker(placementStep, point),
    onSelectMarker: setSelectedMarkerId,
    onMoveMarker: moveMarker,
  };
}
