import type { Point } from '@callmark/contract';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker } from 'react-native-maps';
import { PALETTES } from '../../themes/palettes';
import type { VenueMapProps } from '../map';
import { dotRadiusM, mapRegion } from './logic/map-region';

const FAINT = '2E';

function coordinate({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

/** How often the person has come back to this screen. */
function useReturns(): number {
  const focused = useIsFocused();
  const [seen, setSeen] = useState({ focused, returns: 0 });
  if (seen.focused !== focused) {
    setSeen({ focused, returns: seen.returns + Number(focused) });
  }
  return seen.returns;
}

export function SystemMap({
  venue,
  radiusM,
  you,
  dark,
  covered = { top: 0, bottom: 0 },
}: VenueMapProps): React.JSX.Element {
  const map = useRef<MapView>(null);
  const scheme = dark ? 'dark' : 'light';
  const colors = PALETTES[scheme];
  const region = mapRegion(venue, radiusM, you);
  const returns = useReturns();

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none" aria-hidden>
      <MapView
        // Google's map takes its colours once, when it is made, and loses its pin if it is left before it has loaded.
        key={Platform.OS === 'android' ? `${scheme} ${returns}` : undefined}
        ref={map}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={scheme}
        region={region}
        mapPadding={{ ...covered, left: 0, right: 0 }}
        // Android frames its first region before it applies the padding.
        onMapReady={() => map.current?.animateToRegion(region, 0)}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
      >
        <Circle
          center={coordinate(venue)}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={colors.accent}
          fillColor={colors.accentFill + FAINT}
        />
        <Marker coordinate={coordinate(venue)} pinColor={colors.accentFill} />
        {you && (
          <Circle
            center={coordinate(you)}
            radius={dotRadiusM(region)}
            strokeWidth={3}
            strokeColor={PALETTES.light.page}
            fillColor={colors.info}
            zIndex={1}
          />
        )}
      </MapView>
    </View>
  );
}
