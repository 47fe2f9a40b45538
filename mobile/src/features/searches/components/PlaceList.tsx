import type {Place} from '@porchnote/contracts';
import {Glyph, ListRow} from '@shared/components';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

interface PlaceListProps {
  places: Place[];
  onPick: (place: Place) => void;
}

export function PlaceList({places, onPick}: PlaceListProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag">
      {places.map(place => (
        <ListRow
          key={place.listingId ?? place.label}
          title={place.label}
          leading={
            <Glyph
              name={place.listingId ? 'home-outline' : 'map-marker-outline'}
              color="primary"
            />
          }
          onPress={() => onPick(place)}
        />
      ))}
    </ScrollView>
  );
}
