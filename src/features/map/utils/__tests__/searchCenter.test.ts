import { createSearchCenter } from '../searchCenter';

const DEVICE_LOCATION = { lat: 46.9, lon: -121.9 };

test('ignores a map centre that is a short pan away from the device', () => {
  const searchCenter = createSearchCenter();
  searchCenter.setDeviceLocation(DEVICE_LOCATION);

  searchCenter.setMapCenter({ lat: 47, lon: -121.8 });

  expect(searchCenter.getCenter()).toBeNull();
});

test('follows the map again once it is far from the device', () => {
  const searchCenter = createSearchCenter();
  searchCenter.setDeviceLocation(DEVICE_LOCATION);

  searchCenter.setMapCenter({ lat: 48, lon: -121 });

  expect(searchCenter.getCenter()).toEqual({ lat: 48, lon: -121 });
});
