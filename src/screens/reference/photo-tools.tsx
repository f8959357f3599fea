import Pipette from 'lucide-react-native/icons/pipette';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';

import type { Sampling } from './use-sampling';

const TOOL_PROPS = { size: 'small', variant: 'secondary', className: 'grow' } as const;

interface PhotoToolsProps {
  sampling: Sampling;
  hasWhitePoint: boolean;
}

export function PhotoTools({ sampling, hasWhitePoint }: PhotoToolsProps): ReactElement {
  const { suggestColors, isChoosingWhite, setIsChoosingWhite, removeWhitePoint } = sampling;

  if (isChoosingWhite) {
    return (
      <Notice
        icon={Pipette}
        title="Tap something you know is white"
        message="Snow, a cloud or a white wall. The photo and its samples are then corrected for the light."
      >
        <Button
          size="small"
          variant="secondary"
          title="Cancel"
          onPress={() => setIsChoosingWhite(false)}
        />
      </Notice>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...TOOL_PROPS} icon={WandSparkles} title="Suggest colours" onPress={suggestColors} />
      {hasWhitePoint ? (
        <Button {...TOOL_PROPS} icon={Undo2} title="Undo white" onPress={removeWhitePoint} />
      ) : (
        <Button
          {...TOOL_PROPS}
          icon={Pipette}
          title="Set white"
          onPress={() => setIsChoosingWhite(true)}
        />
      )}
    </View>
  );
}
