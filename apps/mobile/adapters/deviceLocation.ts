import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { LocationService } from "../src/services/location";

export const deviceLocation: LocationService = {
  async requestPermission() {
    return (await requestForegroundPermissionsAsync()).granted;
  },
  async getCurrentPosition() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
