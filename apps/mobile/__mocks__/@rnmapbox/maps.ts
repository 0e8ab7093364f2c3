// The real package throws on import without its native half. Each part becomes a host element of the same name.
export const MapView = 'MapView';
export const Camera = 'Camera';
export const PointAnnotation = 'PointAnnotation';
export const setAccessToken = jest.fn(async () => null);
export const setTelemetryEnabled = jest.fn();
