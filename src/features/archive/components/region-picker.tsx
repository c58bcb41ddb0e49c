import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { REGION_LABELS } from '@/utils/library-labels';

import { REGIONS, type RegionFilter } from '../utils/folklore-rows';

interface RegionPickerProps {
  filter: RegionFilter;
  onSelect: (filter: RegionFilter) => void;
}

export function RegionPicker({ filter, onSelect }: RegionPickerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Region"
      showsHorizontalScrollIndicator={false}
      className="-mx-6"
      contentContainerClassName="gap-2 px-6"
    >
      <Chip label="All" isSelected={filter === 'all'} onPress={() => onSelect('all')} />
      {REGIONS.map((region) => (
        <Chip
          key={region}
          label={REGION_LABELS[region]}
          isSelected={filter === region}
          onPress={() => onSelect(region)}
        />
      ))}
    </ScrollView>
  );
}
