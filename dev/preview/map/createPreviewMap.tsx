// The preview's stand-in for the phone's map. It draws the campus file itself,
// which is WGS-84, so no `datum` calls for a shift.

import * as L from 'leaflet';
import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { useColorScheme } from 'react-native';
import type { MapViewProps } from '../../../packages/mobile/src/device/mapView';
import type { CampusFile } from '../../../packages/server/src/campus/campusFile';
import { drawCampus } from './drawCampus';
import './map.css';
import { MapContent } from './MapContent';
import { palettes } from './palettes';

const MAP_OPTIONS: L.MapOptions = {
  center: [0, 0],
  zoom: 16,
  minZoom: 2,
  maxZoom: 20,
  zoomSnap: 0,
  zoomAnimation: false,
  zoomControl: false,
  attributionControl: false,
};

export function createPreviewMap(
  campus: CampusFile
): ComponentType<MapViewProps> {
  return function PreviewMap(props: MapViewProps) {
    const palette = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
    const [map, setMap] = useState<L.Map>();

    const attach = useCallback((container: HTMLDivElement) => {
      const created = L.map(container, MAP_OPTIONS);
      created.createPane('labels');
      setMap(created);
      return () => void created.remove();
    }, []);

    useEffect(() => map && drawCampus(map, campus, palette), [map, palette]);

    return (
      <div
        ref={attach}
        style={{
          position: 'absolute',
          inset: 0,
          background: palette.ground,
          pointerEvents: props.interactive ? 'auto' : 'none',
        }}
      >
        {map && <MapContent map={map} {...props} />}
      </div>
    );
  };
}
