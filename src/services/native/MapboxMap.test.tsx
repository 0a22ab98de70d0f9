import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { mapboxMethods } from '../../../test/fakes/mapbox';
import { PIN_IMAGES } from '../map/pinImages';
import { MapboxMap } from './MapboxMap';
import { configureMapbox, nativeMapServices } from './nativeMapServices';

jest.mock('@rnmapbox/maps', () => jest.requireActual('../../../test/fakes/mapbox'));

const CAMERA = { center: { lat: 39, lng: 35.2 }, zoom: 4 };
const PINS = [{ id: 'spot-1', type: 'rail', name: 'Moda Rayı', lat: 40.981, lng: 29.022 }];
const MARKER = { type: 'rail', lat: 41, lng: 29 };

const createMap = (props) => <MapboxMap label="Spot map" camera={CAMERA} pins={PINS} {...props} />;
const createFeature = (properties = {}) => ({ properties, geometry: { type: 'Point', coordinates: [29, 41] } });
const getMapView = () => screen.getByTestId('MapView');
const getPinSource = () => screen.getByTestId('ShapeSource:spots');

afterEach(() => jest.clearAllMocks());

describe('configureMapbox', () => {
  it('returns no map and calls no native method without an access token', () => {
    expect(configureMapbox('')).toBeNull();
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it('turns telemetry off once the access token is set', async () => {
    configureMapbox('pk.test');
    await jest.advanceTimersByTimeAsync(0);

    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });
});

describe('pins', () => {
  it('are a clustered source with coordinates in [lng, lat] order', () => {
    render(createMap());

    expect(getPinSource().props).toMatchObject({
      cluster: true,
      shape: {
        features: [{ properties: { id: 'spot-1', type: 'rail' }, geometry: { coordinates: [29.022, 40.981] } }],
      },
    });
  });

  it('have a cluster image for each of the 15 combinations of types', () => {
    const suffixes = ['park', 'stair', 'rail', 'street'].reduce(
      (names, type) => names.flatMap((name) => [name, `${name}-${type}`]),
      [''],
    );

    expect(Object.keys(PIN_IMAGES)).toEqual(
      expect.arrayContaining(suffixes.slice(1).map((suffix) => `cluster${suffix}`)),
    );
  });

  it('are not serialized again when only the marker changes', () => {
    render(createMap());
    const { shape } = getPinSource().props;

    screen.rerender(createMap({ marker: MARKER }));

    expect(getPinSource().props.shape).toBe(shape);
  });

  it('exclude the pin that the marker replaces', () => {
    render(createMap({ marker: PINS[0] }));

    expect(screen.getByTestId('SymbolLayer:spot-pins').props.filter).toContainEqual(['!=', ['get', 'id'], 'spot-1']);
  });

  it('report the id of the pressed pin', () => {
    const onPinPress = jest.fn();
    render(createMap({ onPinPress }));

    fireEvent(getPinSource(), 'press', { features: [createFeature({ id: 'spot-1' })] });

    expect(onPinPress).toHaveBeenCalledWith('spot-1');
  });

  it('zoom in on a pressed cluster', async () => {
    mapboxMethods.getClusterExpansionZoom.mockResolvedValue(9);
    render(createMap());

    await act(async () => getPinSource().props.onPress({ features: [createFeature({ cluster: true })] }));

    expect(mapboxMethods.setCamera.mock.lastCall[0]).toMatchObject({ centerCoordinate: [29, 41], zoomLevel: 9 });
  });
});

describe('the base style', () => {
  it('is the dark Mapbox style', () => {
    render(createMap());

    expect(getMapView().props.styleURL).toBe('mapbox://styles/mapbox/dark-v11');
  });

  it('falls back to an outline that needs no network when it fails to load', () => {
    render(createMap());

    fireEvent(getMapView(), 'mapLoadingError');

    const { styleURL, styleJSON } = getMapView().props;
    expect([styleURL, JSON.parse(styleJSON).sources.turkiye.data.type]).toEqual([undefined, 'MultiPolygon']);
    expect(styleJSON).not.toMatch(/https?:|mapbox:/);
    expect(screen.getByTestId('SymbolLayer:spot-clusters').props.layerStyle.textField).toBeUndefined();
  });

  it('stays when a tile fails after it has loaded', () => {
    render(createMap());
    fireEvent(getMapView(), 'didFinishLoadingStyle');

    fireEvent(getMapView(), 'mapLoadingError');

    expect(getMapView().props.styleJSON).toBeUndefined();
  });

  it('is requested again when the connection returns', () => {
    render(createMap({ isOffline: true }));
    fireEvent(getMapView(), 'mapLoadingError');

    screen.rerender(createMap({ isOffline: false }));

    expect(getMapView().props.styleURL).toBeDefined();
  });
});

describe('the map view', () => {
  it('keeps the logo and attribution above bottomInset', () => {
    render(createMap({ bottomInset: 133 }));

    expect(getMapView().props).toMatchObject({ logoPosition: { bottom: 139 }, attributionPosition: { bottom: 139 } });
  });

  it('moves to a new camera', () => {
    render(createMap());

    screen.rerender(createMap({ camera: { center: { lat: 41, lng: 29 }, zoom: 15 } }));

    expect(mapboxMethods.setCamera.mock.lastCall[0]).toMatchObject({ centerCoordinate: [29, 41], zoomLevel: 15 });
  });

  it('starts from a camera that was set before the first layout', () => {
    render(createMap());

    screen.rerender(createMap({ camera: { center: { lat: 41, lng: 29 }, zoom: 15 } }));

    expect(screen.getByTestId('Camera').props.defaultSettings.zoomLevel).toBe(15);
  });

  it('reports the position of a long press', () => {
    const onLongPress = jest.fn();
    render(createMap({ onLongPress }));

    fireEvent(getMapView(), 'longPress', createFeature());

    expect(onLongPress).toHaveBeenCalledWith({ lat: 41, lng: 29 });
  });

  it('reports the position of the dragged marker', () => {
    const onMarkerDrag = jest.fn();
    render(createMap({ marker: MARKER, onMarkerDrag }));

    fireEvent(screen.getByTestId('PointAnnotation:draggable-marker'), 'dragEnd', createFeature());

    expect(onMarkerDrag).toHaveBeenCalledWith({ lat: 41, lng: 29 });
  });
});

describe('openDirections', () => {
  it("opens the platform's maps URL", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await nativeMapServices.openDirections({ lat: 41.5, lng: 29.25 });

    expect(openUrl).toHaveBeenCalledWith(
      Platform.select({ ios: 'maps://?daddr=41.5,29.25', android: 'geo:0,0?q=41.5,29.25' }),
    );
  });
});
