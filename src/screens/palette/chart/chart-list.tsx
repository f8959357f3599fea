import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { describeColor } from '@/domain/color/describe-color';
import type { Paint } from '@/domain/paint';
import type { ChartCell } from '@/domain/palette-analysis/mixing-chart';
import { PaintSwatch } from '../../shared/paint-swatch';

const CONTENT_STYLE = { paddingHorizontal: 20 };

interface PaintItem {
  type: 'paint';
  key: string;
  paint: Paint;
  isExpanded: boolean;
}

interface PairItem {
  type: 'pair';
  key: string;
  cell: ChartCell;
  strongHex: string;
  paleHex: string;
}

function listPairItems(rows: ChartCell[][], rowIndex: number): PairItem[] {
  return rows[rowIndex].flatMap((cell, columnIndex) => {
    if (columnIndex === rowIndex) return [];
    const lowIndex = Math.min(rowIndex, columnIndex);
    const highIndex = Math.max(rowIndex, columnIndex);
    return {
      type: 'pair',
      key: `${cell.paintA.id}+${cell.paintB.id}`,
      cell,
      strongHex: rows[lowIndex][highIndex].hex,
      paleHex: rows[highIndex][lowIndex].hex,
    };
  });
}

function PaintRow({ item, onPress }: { item: PaintItem; onPress: () => void }): ReactElement {
  return (
    <TouchableCard
      label={`Mixes with ${item.paint.name}`}
      aria-expanded={item.isExpanded}
      onPress={onPress}
      className="mb-2 flex-row items-center gap-3 py-2 pl-2 pr-3"
    >
      <PaintSwatch paint={item.paint} className="h-11 w-20" />
      <Text variant="bodyMedium" className="flex-1">
        {item.paint.name}
      </Text>
      <Icon icon={item.isExpanded ? ChevronUp : ChevronDown} tone="muted" />
    </TouchableCard>
  );
}

function PairRow({ item, onPress }: { item: PairItem; onPress: () => void }): ReactElement {
  const { paintA, paintB } = item.cell;
  const strongColor = describeColor(item.strongHex);
  const paleColor = describeColor(item.paleHex);
  return (
    <Touchable
      label={`${paintA.name} with ${paintB.name}: ${strongColor} when strong, ${paleColor} as a wash`}
      onPress={onPress}
      className="mb-2 flex-row items-center gap-3 pl-[9px] pr-[13px]"
    >
      <View className="flex-row gap-0.5">
        <WashSwatch hexes={[item.strongHex]} className="h-11 w-10" />
        <WashSwatch hexes={[item.paleHex]} className="h-11 w-10" />
      </View>
      <View className="flex-1">
        <Text variant="label">{`+ ${paintB.name}`}</Text>
        <Text variant="caption" tone="muted">
          {strongColor === paleColor ? strongColor : `${strongColor} to ${paleColor}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </Touchable>
  );
}

interface ChartListProps {
  rows: ChartCell[][];
  onOpenCell: (cell: ChartCell) => void;
}

/** The chart in words. Each paint expands to its pairs, since 60 paints make 1,770 of them. */
export function ChartList({ rows, onOpenCell }: ChartListProps): ReactElement {
  const [expandedIds, setExpandedIds] = useState([rows[0][0].paintA.id]);
  const items = rows.flatMap(([{ paintA: paint }], rowIndex): (PaintItem | PairItem)[] => {
    const isExpanded = expandedIds.includes(paint.id);
    const paintItem: PaintItem = { type: 'paint', key: paint.id, paint, isExpanded };
    return isExpanded ? [paintItem, ...listPairItems(rows, rowIndex)] : [paintItem];
  });

  function togglePaint({ paint, isExpanded }: PaintItem): void {
    setExpandedIds(
      isExpanded ? expandedIds.filter((id) => id !== paint.id) : [...expandedIds, paint.id],
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item }) =>
        item.type === 'paint' ? (
          <PaintRow item={item} onPress={() => togglePaint(item)} />
        ) : (
          <PairRow item={item} onPress={() => onOpenCell(item.cell)} />
        )
      }
    />
  );
}
