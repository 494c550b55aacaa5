// A map view that draws nothing but its markers. Tests read the props of
// `getByTestId('map')`, and fire `press`, `pan` and a marker's `drag`.

import { View } from 'react-native';

export function TestMap(props) {
  return (
    <View testID="map" {...props}>
      {props.markers.map(({ id, label, onDrag }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={label}
          onDrag={onDrag}
        />
      ))}
    </View>
  );
}
