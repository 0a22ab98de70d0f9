import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The methods on the ref of every fake component. */
export const mapboxMethods = { setCamera: jest.fn(), getClusterExpansionZoom: jest.fn(), refresh: jest.fn() };

/** A view with the component's props, whose testID is `name` or `name:id`. */
function createFakeComponent(name) {
  return function FakeMapboxComponent({ ref, id, style, ...props }) {
    useImperativeHandle(ref, () => mapboxMethods);
    return <View testID={id ? `${name}:${id}` : name} layerStyle={style} {...props} />;
  };
}

export const Camera = createFakeComponent('Camera');
export const CircleLayer = createFakeComponent('CircleLayer');
export const Images = createFakeComponent('Images');
export const LineLayer = createFakeComponent('LineLayer');
export const MapView = createFakeComponent('MapView');
export const PointAnnotation = createFakeComponent('PointAnnotation');
export const ShapeSource = createFakeComponent('ShapeSource');
export const SymbolLayer = createFakeComponent('SymbolLayer');
export const setAccessToken = jest.fn(async (token) => token);
export const setTelemetryEnabled = jest.fn();
