// The device's map in the campus's datum, with the credit that its data needs.

import {
  haversineM,
  moveBy,
  type CampusInfo,
  type LatLng,
} from '@kickstand/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../device/mapView';
import { useDevice } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectCampus } from '../../store/campus';
import { radius, size, spacing } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText';

const MIN_VIEW_RADIUS_M = 70;

interface CampusMapProps extends Partial<Omit<MapViewProps, 'datum'>> {
  /** What to keep in view. With no points, the whole campus. */
  frame: LatLng[];
}

export function CampusMap({
  frame,
  covered = { top: 0, bottom: 0 },
  markers = [],
  lines = [],
  circles = [],
  interactive = true,
  following = true,
  ...events
}: CampusMapProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { MapView } = useDevice();
  const campus = useAppSelector(selectCampus);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.fill }]}>
      {campus && (
        <>
          <MapView
            datum={campus.mapDatum}
            frame={withSurroundings(frame, campus)}
            {...{ covered, markers, lines, circles, interactive, following }}
            {...events}
          />
          <AppText
            variant="caption"
            color="muted"
            style={[
              styles.credit,
              {
                top: Math.max(0, covered.top - size.target),
                backgroundColor: colors.card,
              },
            ]}
          >
            {t(`common.mapCredit.${campus.source}`)}
          </AppText>
        </>
      )}
    </View>
  );
}

/** Keeps the camera from closing in on one spot with no landmark in view. */
function withSurroundings(frame: LatLng[], campus: CampusInfo): LatLng[] {
  if (frame.length === 0) return [campus.southWest, campus.northEast];

  const [first] = frame;
  if (frame.some(point => haversineM(first, point) > MIN_VIEW_RADIUS_M))
    return frame;
  return [
    moveBy(first, -MIN_VIEW_RADIUS_M, -MIN_VIEW_RADIUS_M),
    moveBy(first, MIN_VIEW_RADIUS_M, MIN_VIEW_RADIUS_M),
  ];
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    alignSelf: 'center',
    margin: spacing.s,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
    borderRadius: radius.s,
    overflow: 'hidden',
  },
});
