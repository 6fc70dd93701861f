import { useImperativeHandle } from "react";
import { View } from "react-native";
import { device } from "../device";

export const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
export const LIST_ITEM_HEIGHT = 150;

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  return <View {...props} />;
}

export const maps = {
  __esModule: true,
  default: MapView,
  Circle: (props) => <View testID="circle" {...props} />,
  Marker: (props) => <View accessible role="button" {...props} />,
};

/** FlashList renders only the items near its viewport, so it needs dimensions. */
export const listMeasurements = {
  measureParentSize: () => LIST_LAYOUT,
  measureFirstChildLayout: () => LIST_LAYOUT,
  measureItemLayout: () => ({ ...LIST_LAYOUT, height: LIST_ITEM_HEIGHT }),
};

export const dateTimePicker = {
  __esModule: true,
  default: View,
  DateTimePickerAndroid: {
    open(options) {
      device.dateDialog = options;
    },
  },
};
