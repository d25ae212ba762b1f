import { fireEvent, render, screen } from "@testing-library/react-native";

import { GoogleMap } from "../GoogleMap";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView };
});

const PRAGUE = { lat: 50, lng: 14.4, radiusM: 500 };
const BRNO = { lat: 49.2, lng: 16.6, radiusM: 500 };

const mapWith = (props) => (
  <GoogleMap accessibilityLabel="Mapa" focus={PRAGUE} pins={[]} {...props} />
);

function mapSays(event, nativeEvent = {}) {
  fireEvent(screen.getByTestId("map"), event, { nativeEvent });
}

function showReadyMap(props = {}) {
  mockAnimateToRegion.mockClear();
  render(mapWith(props));
  mapSays("mapReady");
}

it("does not move a map that has only just become ready", () => {
  showReadyMap();

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it("moves to a new focus", () => {
  showReadyMap();

  screen.rerender(mapWith({ focus: BRNO }));

  expect(mockAnimateToRegion.mock.calls).toMatchObject([
    [{ latitude: 49.2, longitude: 16.6 }],
  ]);
});

it("reports its first region once, though a return to the screen readies it again", () => {
  const onRegionChange = jest.fn();
  showReadyMap({ onRegionChange });

  mapSays("mapReady");

  expect(onRegionChange).toHaveBeenCalledTimes(1);
});

it("takes a tap on a named place for a press", () => {
  const onPress = jest.fn();
  showReadyMap({ onPress });

  mapSays("poiClick", { coordinate: { latitude: 50.05, longitude: 14.41 } });

  expect(onPress).toHaveBeenCalledWith({ lat: 50.05, lng: 14.41 });
});
