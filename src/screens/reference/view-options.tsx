import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import type { MixIndex } from '@/domain/mixing/mix-index';
import type { ReferencePhoto } from '@/domain/photo';
import type { Raster } from '@/domain/photo/raster';
import { useReachablePct } from '@/hooks/use-paint-table';

import { RetryNotice } from '../shared/retry-notice';
import { PaletteNotice } from './palette-notice';
import type { ViewMode } from './use-view-mode';

const VIEW_OPTIONS = [
  { value: 'color', title: 'Colour' },
  { value: 'values', title: 'Values' },
  { value: 'paints', title: 'My paints' },
] as const;

const STEP_OPTIONS = [
  { value: 0, title: 'Smooth' },
  { value: 3, title: '3 steps' },
  { value: 5, title: '5 steps' },
] as const;

interface ViewOptionsProps {
  viewMode: ViewMode;
  photo: ReferencePhoto;
  raster: Raster;
  /** Null while there is no palette to mix from. */
  index: MixIndex | null;
}

function ReachSwitch({
  viewMode,
  photo,
  raster,
  index,
}: ViewOptionsProps & { index: MixIndex }): ReactElement {
  const reachablePct = useReachablePct(index, photo, raster);
  return (
    <SwitchRow
      title="Hatch what I can’t mix"
      description={
        reachablePct === null ? 'Measuring…' : `Your paints reach ${reachablePct}% of this photo.`
      }
      value={viewMode.marksUnreachable}
      onChange={viewMode.setMarksUnreachable}
    />
  );
}

function PaintsOptions(props: ViewOptionsProps): ReactElement {
  const { index, viewMode } = props;
  const { error, retry, progress } = viewMode.tableStatus;

  if (!index) return <PaletteNotice />;
  if (error) {
    return <RetryNotice message="Couldn’t redraw the photo in your paints." onRetry={retry} />;
  }
  if (viewMode.filter.kind === 'paints') return <ReachSwitch {...props} index={index} />;
  return (
    <View className="min-h-11 justify-center">
      <ProgressBar label="Mixing your paints…" progress={progress} />
    </View>
  );
}

export function ViewChooser({ viewMode }: { viewMode: ViewMode }): ReactElement {
  return (
    <SegmentedControl
      label="View"
      options={VIEW_OPTIONS}
      value={viewMode.kind}
      onChange={viewMode.setKind}
    />
  );
}

/** The options of the chosen view. The color view has none. */
export function ViewOptions(props: ViewOptionsProps): ReactElement | null {
  const { kind, stepCount, setStepCount } = props.viewMode;
  if (kind === 'color') return null;
  if (kind === 'paints') return <PaintsOptions {...props} />;
  return (
    <SegmentedControl
      label="Value steps"
      options={STEP_OPTIONS}
      value={stepCount}
      onChange={setStepCount}
    />
  );
}
