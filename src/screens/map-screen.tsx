import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { IconButton } from '@/components/ui/icon-button';
import { LocationList } from '@/features/map/components/location-list';
import { MapView } from '@/features/map/components/map-view';
import { SelectionSheet } from '@/features/map/components/selection-sheet';
import { useMapScreen } from '@/features/map/hooks/use-map-screen';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { RootScreenProps } from '@/navigation/routes';

const SHOW_LIST_BUTTON = { icon: 'list', label: 'Show as a list' } as const;
const SHOW_MAP_BUTTON = { icon: 'map', label: 'Show as a map' } as const;

export function MapScreen({ route }: RootScreenProps<'Map'>): ReactElement {
  const map = useMapScreen(route.params);
  const [viewport, handleLayout] = useLayoutSize();
  const toggleButton = map.isListVisible ? SHOW_MAP_BUTTON : SHOW_LIST_BUTTON;
  return (
    <Screen>
      <StackHeader title="Map" action={<IconButton {...toggleButton} onPress={map.toggleList} />} />
      <View className="mt-2 flex-1">
        {/* The map stays mounted beneath the list, so that it keeps its camera. */}
        <View
          testID="map-viewport"
          aria-hidden={map.isListVisible}
          onLayout={handleLayout}
          className="flex-1"
        >
          {viewport && (
            <MapView
              viewport={viewport}
              locations={map.locations}
              selectedLocations={map.selectedLocations}
              isLocked={map.isLocked}
              onSelect={map.selectLocations}
              onPressBackground={map.clearSelection}
            />
          )}
        </View>
        {map.isListVisible && (
          <View className="absolute inset-0 bg-background">
            <LocationList locations={map.locations} isLocked={map.isLocked} />
          </View>
        )}
      </View>
      <SelectionSheet
        isOpen={map.isSheetOpen}
        locations={map.selectedLocations}
        relatedFolklore={map.relatedFolklore}
        isLocked={map.isLocked}
        createLink={map.createLocationLink}
        onClose={map.clearSelection}
        onOpenLocation={map.openLocation}
        onOpenFolkloreEntry={map.openFolkloreEntry}
      />
    </Screen>
  );
}
